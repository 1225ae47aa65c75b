import { readFileSync } from 'node:fs';
import path from 'node:path';

import { logoGeometry } from './logo-geometry';

const NOTIFICATION_ICON_PATH = path.join(
  __dirname,
  '../../modules/transcoder/android/src/main/res/drawable/clearpost_notification_icon.xml',
);

it.each(['ringPath', 'playPath'])("shares %s with Android's notification icon", (pathName) => {
  const drawableXml = readFileSync(NOTIFICATION_ICON_PATH, 'utf8');

  expect(drawableXml).toContain(`android:pathData="${logoGeometry[pathName]}"`);
});
