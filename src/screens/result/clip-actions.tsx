import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share2 from 'lucide-react-native/icons/share-2';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { SaveButton } from './save-buttons';
import { useOutputSharing } from './use-output-sharing';
import type { JobDetail } from '../../stores/job-detail-store';
import { findNextOutput, listAvailableOutputs } from '../../stores/job-detail-store';
import { MAX_SHARE_ALL_COUNT } from '../../stores/share-store';
import { useStores } from '../../stores/stores-context';
import { Button } from '../../ui/components/button';
import { strings } from '../../ui/strings';
import { spacing } from '../../ui/theme';
import { useActionRunner } from '../shared/use-action-runner';

/** The buttons pinned under a list of clips. */
export function ClipActions({ detail }: { detail: JobDetail }) {
  const shareOutputs = useOutputSharing();
  const clips = listAvailableOutputs(detail);
  const nextClip = findNextOutput(detail);

  return (
    <View style={styles.actions}>
      <View style={styles.row}>
        <SaveButton outputs={clips} labels={strings.result.saveAllLabels} style={styles.half} />
        {clips.length <= MAX_SHARE_ALL_COUNT && (
          <Button
            label={strings.result.shareAll}
            variant="secondary"
            icon={Share2}
            onPress={() => shareOutputs(clips)}
            style={styles.half}
          />
        )}
      </View>
      {nextClip === undefined ? (
        <PostingEndButtons jobId={detail.job.id} />
      ) : (
        <Button
          label={strings.result.formatPostClip(nextClip.index, detail.outputs.length)}
          trailingIcon={ArrowRight}
          onPress={() => shareOutputs([nextClip])}
        />
      )}
    </View>
  );
}

function PostingEndButtons({ jobId }: { jobId: string }) {
  const { share } = useStores();
  const runAction = useActionRunner();
  // These replace the last "Post clip" button under the user's finger, so a double tap would hit one.
  const { isSharing } = useSnapshot(share.state);

  return (
    <View style={styles.row}>
      <Button
        label={strings.result.startOver}
        variant="secondary"
        icon={RotateCcw}
        disabled={isSharing}
        onPress={() => runAction(share.setNextOutputIndex(jobId, 1))}
        style={styles.half}
      />
      <Button
        label={strings.result.done}
        disabled={isSharing}
        onPress={() => router.dismissTo('/')}
        style={styles.half}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md, paddingTop: spacing.md, paddingHorizontal: spacing.screen },
  row: { flexDirection: 'row', gap: spacing.md },
  half: { flex: 1 },
});
