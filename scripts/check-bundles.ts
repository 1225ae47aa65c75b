// Builds the Android and iOS bundles, and fails when either holds development code.
// Any argument is passed on to `expo export`.
import assert from 'node:assert/strict';

import { exportPhoneBundles } from './phone-bundles';

const DEVELOPMENT_PATH_PATTERN = /^\/(dev|test|scripts|benchmarks)\/|^\/src\/.*\.test\./;

for (const { platform, sizeBytes, sourcePaths } of exportPhoneBundles(process.argv.slice(2))) {
  assert(
    sourcePaths.includes('/src/services/phone/phone-services.ts'),
    `${platform} bundle must contain the phone services`,
  );
  assert.deepEqual(
    sourcePaths.filter((sourcePath) => DEVELOPMENT_PATH_PATTERN.test(sourcePath)),
    [],
  );
  console.log(
    `${platform}: ${sizeBytes} bytes, ${sourcePaths.length} modules, no development code`,
  );
}
