import { createTemporaryDirectory } from './temporary-files';
import { exportFile } from '../../../dev/host/export-file';

/** Resolves with the paths of the outputs, in posting order. */
export async function exportOutputs(inputPath, options, transcoder = undefined) {
  const outputDirectory = createTemporaryDirectory();
  const files = await exportFile({ inputPath, outputDirectory, options, transcoder });
  return files.map((file) => file.path);
}

/** Resolves with the path of the only output. */
export async function exportSingleOutput(inputPath, options, transcoder = undefined) {
  const outputPaths = await exportOutputs(inputPath, options, transcoder);
  expect(outputPaths).toHaveLength(1);
  return outputPaths[0];
}

/** Exports a short video as one clip. Unlike a full video, a clip is never a remux. */
export function exportClip(inputPath, options = {}) {
  return exportSingleOutput(inputPath, { mode: 'clips', ...options });
}
