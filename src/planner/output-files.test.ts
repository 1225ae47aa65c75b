import { computeCreationTimeMs, getOutputFileName } from './output-files';

const createdAt = '2027-01-09T06:34:24.500Z';

it.each([
  ['clips', 4, 'clip-01.mp4'],
  ['clips', 99, 'clip-01.mp4'],
  ['clips', 100, 'clip-001.mp4'],
  ['full', 1, 'video-20270109-063424.mp4'],
  ['photo', 1, 'photo-20270109-063424.jpg'],
  ['photoVideo', 1, 'video-20270109-063424.mp4'],
])('names the first output of a %s job with %i steps %s', (mode, totalSteps, expectedName) => {
  expect(getOutputFileName({ mode, totalSteps, createdAt }, 1)).toBe(expectedName);
});

it('dates the third output two seconds after the job', () => {
  expect(computeCreationTimeMs({ createdAt }, 3)).toBe(Date.parse('2027-01-09T06:34:26.500Z'));
});
