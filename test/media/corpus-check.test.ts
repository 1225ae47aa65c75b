import { spawnSync } from 'node:child_process';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { exportClip } from './support/exports';
import { createQuadrantImage } from './support/image-sources';
import { createTemporaryDirectory } from './support/temporary-files';
import { generateVideo } from './support/video-sources';
import { listViolations } from '../../scripts/corpus/rule-list';
import { measureVideoRules } from '../../scripts/corpus/video-rules';

const EXPECTED_VIDEO = {
  width: 320,
  height: 180,
  durationMs: 2000,
  frameRate: 30,
  maxBitrateBps: 8_000_000,
  hasAudio: false,
  isRemux: false,
};

function runCorpusCheck(directory) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'scripts/check-corpus.ts', directory], {
    cwd: path.resolve(__dirname, '../..'),
    encoding: 'utf8',
  });
}

it('passes exported and rightly refused media at any depth, and skips other files', async () => {
  const directory = createTemporaryDirectory();
  await mkdir(path.join(directory, 'videos'));
  await rename(await generateVideo(), path.join(directory, 'videos/plain.mp4'));
  await rename(await generateVideo({ durationS: 0.5 }), path.join(directory, 'videos/short.mp4'));
  await createQuadrantImage(200, 10).toFile(path.join(directory, 'photo.png'));
  await writeFile(path.join(directory, 'manifest.json'), '[]');

  const { status, stdout } = runCorpusCheck(directory);

  expect(stdout).toMatch(/\n3 passed, 0 failed\n$/);
  expect(status).toBe(0);
});

it('fails an unreadable media file', async () => {
  const directory = createTemporaryDirectory();
  await writeFile(path.join(directory, 'broken.mp4'), 'Not a video.');

  const { status, stdout } = runCorpusCheck(directory);

  expect(stdout).toMatch(/\n0 passed, 1 failed\n$/);
  expect(status).toBe(1);
});

it.each([
  [{ width: 640 }, 'width (320) must be from 639 to 641'],
  [{ durationMs: 1900 }, 'durationMs (2000) must be from 1800 to 1900'],
  [{ frameRate: 25 }, 'the frame rate must be a constant 25 fps'],
  [{ hasAudio: true }, 'streams (video) must be video,audio'],
])('reports an output that differs from %j', async (expectation, expectedViolation) => {
  const clip = await exportClip(await generateVideo());

  const rules = await measureVideoRules(clip, { ...EXPECTED_VIDEO, ...expectation });

  expect(listViolations(rules)).toContain(expectedViolation);
});

it('reports a location and a late moov box', async () => {
  const video = await generateVideo({ outputArguments: ['-metadata', 'location=+48.85+002.29/'] });

  const violations = listViolations(await measureVideoRules(video, EXPECTED_VIDEO));

  expect(violations).toContain('tags must not include a location');
  expect(violations).toContain('boxes (ftyp,mdat,moov) must be ftyp,moov,mdat');
});
