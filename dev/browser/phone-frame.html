<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Clearpost</title>
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100vh;
        margin: 0;
        color-scheme: light dark;
        background: light-dark(#d8e0dc, #232b28);
      }

      /* In an iframe, the app's window dimensions and modals are those of a phone. */
      iframe {
        width: min(390px, 100vw);
        height: min(844px, 100vh - 24px);
        border: 0;
        border-radius: 24px;
        box-shadow:
          0 0 0 6px #000,
          0 24px 64px #0006;
      }
    </style>
  </head>
  <body>
    <iframe src="/" title="Clearpost" allow="autoplay; fullscreen"></iframe>
  </body>
</html>
