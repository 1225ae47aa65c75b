import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { FinishedJobStrip } from './finished-job-strip';
import { HomeHeader } from './home-header';
import { ModeCard } from './mode-card';
import { OpeningOverlay } from './opening-overlay';
import { PickFailureSheet } from './pick-failure-sheet';
import { RunningJobStrip } from './running-job-strip';
import { useStores } from '../../stores/stores-context';
import { Screen } from '../../ui/components/screen';
import { Text } from '../../ui/components/text';
import { strings } from '../../ui/strings';
import { sizes, spacing, useColors } from '../../ui/theme';

export function HomeScreen() {
  const colors = useColors();
  const { editor, activeJob } = useStores();
  const { pick } = useSnapshot(editor.state);
  const { runningJob, unseenJob } = useSnapshot(activeJob.state);

  return (
    <Screen>
      <View aria-hidden={pick.status !== 'idle'} style={styles.page}>
        <HomeHeader />
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <View style={styles.heading}>
            <Text variant="title" role="heading">
              {strings.home.title}
            </Text>
            <Text color="textMuted">{strings.home.subtitle}</Text>
          </View>
          <View style={styles.cardRow}>
            <ModeCard mode="clips" />
            <ModeCard mode="full" />
          </View>
          <View style={styles.cardRow}>
            <ModeCard mode="photo" />
            <ModeCard mode="photoVideo" />
          </View>
        </ScrollView>
        <View style={styles.footer}>
          {unseenJob && <FinishedJobStrip job={unseenJob} />}
          {runningJob && <RunningJobStrip job={runningJob} />}
          <View style={styles.privacyNote}>
            <ShieldCheck color={colors.textMuted} size={sizes.iconSmall} />
            <Text variant="caption" color="textMuted" style={styles.privacyText}>
              {strings.home.privacyNote}
            </Text>
          </View>
        </View>
      </View>
      {pick.status === 'opening' && <OpeningOverlay mode={pick.mode} />}
      <PickFailureSheet />
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.screen },
  heading: { gap: spacing.xs, marginTop: spacing.lg, marginBottom: spacing.sm },
  cardRow: { flexGrow: 1, flexDirection: 'row', gap: spacing.md },
  footer: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.screen },
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  privacyText: { flexShrink: 1 },
});
