import { getOutputThumbnailUri } from './job-files';
import { extractThumbnail } from './thumbnails';
import type { MediaInfo, Transcoder } from '../../modules/transcoder/contract';
import { ExportError, getErrorCode } from '../model/export-error';
import type { PlannedOutput } from '../planner/planned-output';

const DURATION_TOLERANCE_MS = 1000;

/**
 * Measures an output and decodes its thumbnail, because phone encoders can report success for a
 * file that lacks a track or ends early.
 */
export async function verifyOutput(
  transcoder: Transcoder,
  fileUri: string,
  planned: PlannedOutput,
): Promise<MediaInfo> {
  try {
    const measured = await transcoder.probeMedia(fileUri);
    assertMatchesPlan(measured, planned);
    await extractThumbnail(transcoder, fileUri, getOutputThumbnailUri({ fileUri }));
    return measured;
  } catch (error) {
    const code = getErrorCode(error);
    // To the user, these two codes describe the source, which is not at fault here.
    if (code === 'unsupported_codec' || code === 'source_missing') {
      throw new ExportError('encode_failed', `output (${fileUri}) is unreadable`, { cause: error });
    }
    throw error;
  }
}

function assertMatchesPlan(measured: MediaInfo, planned: PlannedOutput): void {
  if (planned.durationMs === null) {
    return;
  }
  if (measured.kind !== 'video') {
    throw new ExportError('encode_failed', 'output has no video track');
  }
  if (planned.hasAudio && measured.audio === null) {
    throw new ExportError('encode_failed', 'output has no audio track');
  }
  if (Math.abs(measured.durationMs - planned.durationMs) > DURATION_TOLERANCE_MS) {
    throw new ExportError(
      'encode_failed',
      `output durationMs (${measured.durationMs}) differs from the plan (${planned.durationMs})`,
    );
  }
}
