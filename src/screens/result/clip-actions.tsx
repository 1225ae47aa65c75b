import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share2 from 'lucide-react-native/icons/share-2';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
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

const MIN_BUTTON_WIDTH = 124;

/** The buttons pinned under a list of clips. */
export function ClipActions({ detail }: { detail: JobDetail }) {
  const shareOutputs = useOutputSharing();
  const halfRowStyle = useHalfRowStyle();
  const clips = listAvailableOutputs(detail);
  const nextClip = findNextOutput(detail);

  return (
    <View style={styles.actions}>
      <View style={styles.row}>
        <SaveButton outputs={clips} labels={strings.result.saveAllLabels} style={halfRowStyle} />
        {clips.length <= MAX_SHARE_ALL_COUNT && (
          <Button
            label={strings.result.shareAll}
            variant="secondary"
            icon={Share2}
            onPress={() => shareOutputs(clips)}
            style={halfRowStyle}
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
  const halfRowStyle = useHalfRowStyle();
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
        style={halfRowStyle}
      />
      <Button
        label={strings.result.done}
        disabled={isSharing}
        onPress={() => router.dismissTo('/')}
        style={halfRowStyle}
      />
    </View>
  );
}

/** Two buttons share a row equally, until large text gives each its own. */
function useHalfRowStyle() {
  const { fontScale } = useWindowDimensions();
  return { flexGrow: 1, flexShrink: 1, flexBasis: MIN_BUTTON_WIDTH * fontScale };
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md, paddingTop: spacing.md, paddingHorizontal: spacing.screen },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
