import type { Output } from '../../model/output';
import { findNextOutput } from '../../stores/job-detail-store';
import { MAX_SHARE_ALL_COUNT } from '../../stores/share-store';
import { useStores } from '../../stores/stores-context';
import { strings } from '../../ui/strings';
import { useActionRunner } from '../shared/use-action-runner';

/** Returns `shareOutputs`. Of more outputs than one share sheet takes, it shares the first. */
export function useOutputSharing(): (outputs: readonly Output[]) => void {
  const { jobDetails, share } = useStores();
  const runAction = useActionRunner();

  async function shareOutput(output: Output): Promise<void> {
    // Read at the time of the tap, because a toast's action outlives the render that created it.
    const detail = jobDetails.state.detailsById[output.jobId];
    if (detail) {
      const nextOutputIndex = findNextOutput(detail)?.index ?? detail.job.nextOutputIndex;
      await share.shareOutput({ ...detail.job, nextOutputIndex }, output);
    }
  }

  async function shareOutputs(outputs: readonly Output[]): Promise<void> {
    const [firstOutput] = outputs;
    if (outputs.length > 1 && outputs.length <= MAX_SHARE_ALL_COUNT) {
      await share.shareClips(outputs);
    } else if (firstOutput !== undefined) {
      await shareOutput(firstOutput);
    }
  }

  return (outputs) => runAction(shareOutputs(outputs), strings.result.shareFailed);
}
