import { proxy, ref } from 'valtio';

import type { Repositories } from '../database/repositories';
import { getJobOptions } from '../jobs/draft';
import { getOutputDirectoryUri } from '../jobs/job-files';
import type { Job } from '../model/job';
import type { Output } from '../model/output';
import { planExport } from '../planner/plan-export';
import type { Services } from '../services/services';

export interface StoredOutput extends Output {
  /** True, for example, after a phone was restored from a backup, which has no media. */
  isFileMissing: boolean;
}

export interface JobDetail {
  job: Job;
  /** In posting order. Empty unless the job is done. */
  outputs: readonly StoredOutput[];
}

export function listAvailableOutputs(detail: JobDetail): StoredOutput[] {
  return detail.outputs.filter((output) => !output.isFileMissing);
}

/** Returns the output to post next, skipping any whose file is missing. */
export function findNextOutput(detail: JobDetail): StoredOutput | undefined {
  return listAvailableOutputs(detail).find((output) => output.index >= detail.job.nextOutputIndex);
}

export interface SpaceRequirement {
  requiredBytes: number;
  availableBytes: number;
}

interface JobDetailState {
  /** `undefined` until the job is loaded, and `null` when it does not exist. */
  detailsById: Record<string, JobDetail | null | undefined>;
}

/** The jobs that a screen has opened, with their outputs. */
export class JobDetailStore {
  readonly state = proxy<JobDetailState>({ detailsById: {} });
  private readonly latestLoadsById = new Map<string, Promise<JobDetail | null>>();

  constructor(
    private readonly services: Services,
    private readonly repositories: Repositories,
  ) {}

  /** From then on, the detail follows every change of the job. */
  async loadJob(jobId: string): Promise<void> {
    const load = this.readDetail(jobId);
    this.latestLoadsById.set(jobId, load);
    const detail = await load;
    if (this.latestLoadsById.get(jobId) === load) {
      this.state.detailsById[jobId] = detail && ref(detail);
    }
  }

  async reloadJob(jobId: string): Promise<void> {
    if (this.latestLoadsById.has(jobId)) {
      await this.loadJob(jobId);
    }
  }

  async reloadAllJobs(): Promise<void> {
    await Promise.all([...this.latestLoadsById.keys()].map((jobId) => this.loadJob(jobId)));
  }

  /** Applies a change that is already in the database, without reading every output again. */
  updateDetail(jobId: string, applyChange: (detail: JobDetail) => JobDetail): void {
    const detail = this.state.detailsById[jobId];
    if (detail) {
      this.state.detailsById[jobId] = ref(applyChange(detail));
    }
  }

  /** Returns the figures of the space check, for a failed job. */
  async measureSpaceRequirement(job: Job): Promise<SpaceRequirement> {
    const source = await this.services.transcoder.probeMedia(job.sourceUri);
    return {
      requiredBytes: planExport(source, getJobOptions(job)).requiredBytes,
      availableBytes: await this.services.fileStorage.getAvailableBytes(),
    };
  }

  private async readDetail(jobId: string): Promise<JobDetail | null> {
    const job = await this.repositories.jobs.findJob(jobId);
    if (job === null) {
      return null;
    }
    const outputs = await this.repositories.outputs.listOutputs(jobId);
    const { fileStorage } = this.services;
    const directoryUri = getOutputDirectoryUri(fileStorage.rootUri, jobId);
    const fileNames = job.status === 'done' ? await fileStorage.listDirectory(directoryUri) : [];
    const fileUris = new Set(fileNames.map((fileName) => directoryUri + fileName));
    return {
      job,
      outputs: outputs.map((output) => ({
        ...output,
        isFileMissing: !fileUris.has(output.fileUri),
      })),
    };
  }
}
