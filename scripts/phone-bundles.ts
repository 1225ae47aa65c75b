import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import * as v from 'valibot';

const metadataSchema = v.object({
  fileMetadata: v.record(v.string(), v.object({ bundle: v.string() })),
});
const sourceMapSchema = v.object({ sources: v.array(v.string()) });

export interface PhoneBundle {
  platform: string;
  /** Of the Hermes bytecode. */
  sizeBytes: number;
  /** The bundled modules, each as `/` followed by its path in the repository. */
  sourcePaths: string[];
}

/** Runs `expo export` for Android and iOS in a temporary directory, and describes the bundles. */
export function exportPhoneBundles(extraArguments: string[] = []): PhoneBundle[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'clearpost-bundles-'));
  const readJson = (fileName: string): unknown =>
    JSON.parse(readFileSync(path.join(outputDirectory, fileName), 'utf8'));

  try {
    const exportArguments = ['export', '--source-maps', '--output-dir', outputDirectory];
    execFileSync('npx', ['expo', ...exportArguments, ...extraArguments], {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
    });

    const { fileMetadata } = v.parse(metadataSchema, readJson('metadata.json'));
    return Object.entries(fileMetadata).map(([platform, { bundle }]) => ({
      platform,
      sizeBytes: statSync(path.join(outputDirectory, bundle)).size,
      sourcePaths: v.parse(sourceMapSchema, readJson(`${bundle}.map`)).sources,
    }));
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}
