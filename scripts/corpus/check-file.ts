import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { listExportCases, type ExportCase } from './export-cases';
import { listViolations, requireEqual } from './rule-list';
import { describeExportFailure } from '../../dev/host/export-failure';
import { exportFile, type ExportFileRequest } from '../../dev/host/export-file';
import { probeSource } from '../../dev/host/transcoder/media-source';
import type { MediaInfo } from '../../modules/transcoder/contract';
import { SourceLimitError } from '../../src/jobs/import-source';
import { findSourceViolation, type SourceViolation } from '../../src/planner/input-limits';

/** An unreadable file with one of these extensions is a failure. Any other is not media. */
const MEDIA_EXTENSION_PATTERN =
  /\.(3gp|avi|avif|bmp|gif|hei[cf]|jpe?g|m4v|mkv|mov|mp4|png|tiff?|web[mp])$/i;

export interface FileResult {
  status: 'passed' | 'failed' | 'skipped';
  details: string[];
}

type FileRequest = Omit<ExportFileRequest, 'options'>;

/** Exports a file in each mode of its kind, into one subdirectory of `outputDirectory` a mode. */
export async function checkFile(request: FileRequest): Promise<FileResult> {
  let source: MediaInfo;
  try {
    source = (await probeSource(pathToFileURL(request.inputPath).href)).info;
  } catch (error) {
    return MEDIA_EXTENSION_PATTERN.test(request.inputPath)
      ? { status: 'failed', details: [describeExportFailure(error)] }
      : { status: 'skipped', details: [] };
  }

  const expectedRefusal = findSourceViolation(source);
  const checks = listExportCases(source).map(async (exportCase) => {
    const caseFailures = await checkExportCase(request, exportCase, expectedRefusal);
    return caseFailures.map((failure) => `${exportCase.options.mode}: ${failure}`);
  });
  const failures = (await Promise.all(checks)).flat();
  if (failures.length > 0) {
    return { status: 'failed', details: failures };
  }
  return { status: 'passed', details: expectedRefusal ? [`refused with ${expectedRefusal}`] : [] };
}

async function checkExportCase(
  request: FileRequest,
  { options, outputCount, measureRules }: ExportCase,
  expectedRefusal: SourceViolation | null,
): Promise<string[]> {
  try {
    const outputDirectory = path.join(request.outputDirectory, options.mode);
    const files = await exportFile({ ...request, outputDirectory, options });
    if (expectedRefusal) {
      return [`the source must be refused with ${expectedRefusal}`];
    }
    const rules = [requireEqual('output count', files.length, outputCount)];
    for (const [outputIndex, file] of files.entries()) {
      rules.push(...(await measureRules(file.path, outputIndex)));
    }
    return listViolations(rules);
  } catch (error) {
    const isExpected = error instanceof SourceLimitError && error.violation === expectedRefusal;
    return isExpected ? [] : [describeExportFailure(error)];
  }
}
