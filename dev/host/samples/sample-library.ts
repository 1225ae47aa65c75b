import path from 'node:path';

import { renderIllustration } from './sample-pictures';
import { writeSampleVideo } from './sample-video';
import { SAMPLE_NAMES, SAMPLES, type SampleName } from '../../sample-catalog';
import { computeCacheKey, ensureCachedFile } from '../cached-file';
import { SAMPLE_CACHE_DIRECTORY } from '../directories';

const PHOTO_JPEG_QUALITY = 98;

/** Generates each sample at its first use. */
export class SampleLibrary {
  private readonly abortController = new AbortController();
  private readonly pendingPaths = new Map<SampleName, Promise<string>>();

  getSamplePath(name: SampleName): Promise<string> {
    const pendingPath =
      this.pendingPaths.get(name) ??
      this.ensureSample(name).finally(() => this.pendingPaths.delete(name));
    this.pendingPaths.set(name, pendingPath);
    return pendingPath;
  }

  /** Resolves early after `stopGenerating`. */
  async generateAllSamples(): Promise<void> {
    try {
      for (const name of SAMPLE_NAMES) {
        await this.getSamplePath(name);
      }
    } catch (error) {
      if (!this.abortController.signal.aborted) {
        throw error;
      }
    }
  }

  async stopGenerating(): Promise<void> {
    this.abortController.abort();
    await Promise.allSettled(this.pendingPaths.values());
  }

  private ensureSample(name: SampleName): Promise<string> {
    const sample = SAMPLES[name];
    const basePath = path.join(SAMPLE_CACHE_DIRECTORY, `${name}-${computeCacheKey(sample)}`);
    if (sample.kind === 'image') {
      return ensureCachedFile(`${basePath}.jpg`, (outputPath) =>
        renderIllustration(sample.illustrationFileName, sample)
          .jpeg({ quality: PHOTO_JPEG_QUALITY })
          .toFile(outputPath),
      );
    }
    return ensureCachedFile(`${basePath}.mp4`, (outputPath) =>
      writeSampleVideo(sample, outputPath, this.abortController.signal),
    );
  }
}
