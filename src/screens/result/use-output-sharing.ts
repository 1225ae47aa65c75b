import type { Output } from '../../model/output';
import { MAX_SHARE_ALL_COUNT } from '../../stores/share-store';
import { useStores } from '../../stores/stores-context';
import { strings } from '../../ui/strings';
import { useActionRunner } from '../shared/use-action-runner';

/** Returns `shareOutputs`. Of more outputs than one share sheet takes, it shares the first. */
export function useOutputSharing(): (outputs: readonly Output[]) => void {
  const { share } = useStores();
  const runAction = useActionRunner();

  async function shareOutputs(outputs: readonly Output[]): Promise<void> {
    const [firstOutput] = outputs;
    if (outputs.length > 1 && outputs.length <= MAX_SHARE_ALL_COUNT) {
      await share.shareClips(outputs);
    } else if (firstOutput !== undefined) {
      await share.shareOutput(firstOutput);
    }
  }

  return (outputs) => runAction(shareOutputs(outputs), strings.result.shareFailed);
}
