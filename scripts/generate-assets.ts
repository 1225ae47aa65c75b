// Renders the committed bitmaps in assets/ from the logo and the illustrations.
import path from 'node:path';
import sharp from 'sharp';

import type { Colors } from '../src/ui/colors';
import { darkColors, lightColors } from '../src/ui/colors';
import { logoGeometry } from '../src/ui/logo-geometry';

const ASSETS_DIRECTORY = path.join(__dirname, '../assets');
const ICON_SIZE_PX = 1024;
/** Covers the tallest picture of a mode card, about 160 pt, at 3×. */
const ARTWORK_HEIGHT_PX = 486;
const ILLUSTRATION_NAMES = ['balloons', 'lake', 'mountains'];

/** The logo's share of the image width. Android masks an adaptive icon to its central 72 of 108 dp. */
const ICON_LOGO_FRACTION = 0.7;
const ADAPTIVE_LOGO_FRACTION = (ICON_LOGO_FRACTION * 72) / 108;

function createSvg(content: string): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${ICON_SIZE_PX}" height="${ICON_SIZE_PX}">
      ${content}
    </svg>`,
  );
}

function drawLogo(
  { accent, text }: Pick<Colors, 'accent' | 'text'>,
  widthFraction: number,
): string {
  const { gridSize, ringPath, ringStrokeWidth, playPath, playStrokeWidth } = logoGeometry;
  const offsetPx = (ICON_SIZE_PX * (1 - widthFraction)) / 2;
  const scale = (ICON_SIZE_PX * widthFraction) / gridSize;
  return `
    <g transform="translate(${offsetPx} ${offsetPx}) scale(${scale})"
      stroke-linecap="round" stroke-linejoin="round">
      <path d="${ringPath}" fill="none" stroke="${accent}" stroke-width="${ringStrokeWidth}"/>
      <path d="${playPath}" fill="${text}" stroke="${text}" stroke-width="${playStrokeWidth}"/>
    </g>`;
}

function drawBackground(): string {
  return `
    <linearGradient id="background" x2="0" y2="1">
      <stop stop-color="${darkColors.accentSurface}"/>
      <stop offset="1" stop-color="${darkColors.background}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#background)"/>`;
}

async function generateAssets(): Promise<void> {
  const contentByIconName = {
    icon: drawBackground() + drawLogo(darkColors, ICON_LOGO_FRACTION),
    'adaptive-background': drawBackground(),
    'adaptive-foreground': drawLogo(darkColors, ADAPTIVE_LOGO_FRACTION),
    'adaptive-monochrome': drawLogo({ accent: 'white', text: 'white' }, ADAPTIVE_LOGO_FRACTION),
    'splash-dark': drawLogo(darkColors, 1),
    'splash-light': drawLogo(lightColors, 1),
  };
  for (const [name, content] of Object.entries(contentByIconName)) {
    await sharp(createSvg(content)).toFile(path.join(ASSETS_DIRECTORY, 'icons', `${name}.png`));
  }

  for (const name of ILLUSTRATION_NAMES) {
    await sharp(path.join(ASSETS_DIRECTORY, 'illustrations', `${name}.svg`))
      .resize({ height: ARTWORK_HEIGHT_PX })
      .webp({ quality: 90, smartSubsample: true })
      .toFile(path.join(ASSETS_DIRECTORY, 'artwork', `${name}.webp`));
  }
}

void generateAssets();
