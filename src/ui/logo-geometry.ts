/** The logo on a 24 × 24 grid. The app icon and Android's notification icon use the same paths. */
export const logoGeometry = {
  gridSize: 24,
  ringPath:
    'M14.20,2.45 A9.8,9.8 0 0 1 21.37,14.87 M19.17,18.68 A9.8,9.8 0 0 1 4.83,18.68 M2.63,14.87 A9.8,9.8 0 0 1 9.80,2.45',
  ringStrokeWidth: 2.4,
  playPath: 'M10.3,9 L15.5,12 L10.3,15 Z',
  playStrokeWidth: 2,
};
