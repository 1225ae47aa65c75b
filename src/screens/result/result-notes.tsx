import FileX from 'lucide-react-native/icons/file-x';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Scissors from 'lucide-react-native/icons/scissors';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { useSnapshot } from 'valtio';

import { hasDroppedRemainder, selectTip } from './result-summary';
import type { JobDetail } from '../../stores/job-detail-store';
import { useStores } from '../../stores/stores-context';
import { Touchable } from '../../ui/components/touchable';
import { strings } from '../../ui/strings';
import { sizes, spacing, useColors } from '../../ui/theme';
import { NoteCard } from '../job/note-card';
import { useActionRunner } from '../shared/use-action-runner';

/** What the user should know before posting, most important first. */
export function ResultNotes({ detail }: { detail: JobDetail }) {
  const { job, outputs } = detail;
  const { tipDismissed } = useSnapshot(useStores().settings.state);
  const missingCount = outputs.filter((output) => output.isFileMissing).length;
  const overLimitCount = outputs.filter((output) => !output.meetsTargetApp).length;

  return (
    <>
      {missingCount > 0 && (
        <NoteCard
          tone="warning"
          icon={FileX}
          title={strings.result.formatMissingClipsTitle(missingCount)}
          message={strings.result.missingClipsMessage}
        />
      )}
      {overLimitCount > 0 && (
        <NoteCard
          tone="warning"
          icon={TriangleAlert}
          title={strings.result.formatOverLimitTitle(job.targetApp, job.mode, overLimitCount)}
          message={strings.result.overLimitMessage}
        />
      )}
      {hasDroppedRemainder(job) && (
        <NoteCard
          tone="neutral"
          icon={Scissors}
          title={strings.result.remainderTitle}
          message={strings.result.remainderMessage}
        />
      )}
      {!tipDismissed && (
        <NoteCard tone="tip" icon={Lightbulb} {...selectTip(detail)}>
          <DismissTipButton />
        </NoteCard>
      )}
    </>
  );
}

function DismissTipButton() {
  const colors = useColors();
  const { settings } = useStores();
  const runAction = useActionRunner();

  return (
    <Touchable
      aria-label={strings.result.dismissTip}
      onPress={() => runAction(settings.updateSettings({ tipDismissed: true }))}
      style={styles.dismissButton}
    >
      <X color={colors.textMuted} size={sizes.icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch target extends over the card's padding.
  dismissButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    margin: -spacing.md,
    marginLeft: -spacing.xl,
  },
});
