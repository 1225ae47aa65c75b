import { parseExportArguments, USAGE } from './export-arguments';
import { describeExportFailure } from './host/export-failure';
import { exportFile, type ExportFileRequest } from './host/export-file';
import { exitUnlessFfmpegIsInstalled } from './host/ffmpeg-check';
import { createInterruptSignal, getCallerDirectory } from './host/script-process';

function parseRequestOrExit(): ExportFileRequest {
  try {
    return parseExportArguments(process.argv.slice(2), getCallerDirectory());
  } catch (error) {
    console.error(`${describeExportFailure(error)}\n\n${USAGE}`);
    process.exit(1);
  }
}

const request = parseRequestOrExit();
exitUnlessFfmpegIsInstalled();
const signal = createInterruptSignal();

exportFile({ ...request, signal }).then(
  (files) => console.log(files.map((file) => file.path).join('\n')),
  (error: unknown) => {
    console.error(signal.aborted ? 'cancelled' : describeExportFailure(error));
    process.exitCode = 1;
  },
);
