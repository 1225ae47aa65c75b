import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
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

/** In a shorter window, one job strip replaces the cards' descriptions and a second the heading. */
const MIN_REGULAR_WINDOW_HEIGHT = 720;
/** Larger text makes Home scroll, so the job strips move to the top to stay in view. */
const MAX_REGULAR_FONT_SCALE = 1.2;

export function HomeScreen() {
  const colors = useColors();
  const { editor, activeJob } = useStores();
  const { pick } = useSnapshot(editor.state);
  const { runningJob, unseenJob } = useSnapshot(activeJob.state);
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const isShortWindow = windowHeight < MIN_REGULAR_WINDOW_HEIGHT;
  const stripCount = [runningJob, unseenJob].filter((job) => job !== null).length;
  const hasDescriptions = !isShortWindow || stripCount === 0;
  const hasHeading = !isShortWindow || stripCount < 2;
  const hasLargeText = fontScale > MAX_REGULAR_FONT_SCALE;

  const strips = (
    <>
      {unseenJob && <FinishedJobStrip job={unseenJob} />}
      {runningJob && <RunningJobStrip job={runningJob} />}
    </>
  );

  return (
    <Screen>
      <View aria-hidden={pick.status !== 'idle'} style={styles.page}>
        <HomeHeader />
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {hasLargeText && strips}
          {hasHeading && (
            <View style={styles.heading}>
              <Text variant="title" role="heading">
                {strings.home.title}
              </Text>
              <Text color="textMuted">{strings.home.subtitle}</Text>
            </View>
          )}
          <View style={styles.cardRow}>
            <ModeCard mode="clips" hasDescription={hasDescriptions} />
            <ModeCard mode="full" hasDescription={hasDescriptions} />
          </View>
          <View style={styles.cardRow}>
            <ModeCard mode="photo" hasDescription={hasDescriptions} />
            <ModeCard mode="photoVideo" hasDescription={hasDescriptions} />
          </View>
          {!hasLargeText && strips}
          <View style={styles.privacyNote}>
            <ShieldCheck color={colors.textMuted} size={sizes.iconSmall} />
            <Text variant="caption" color="textMuted" style={styles.privacyText}>
              {strings.home.privacyNote}
            </Text>
          </View>
        </ScrollView>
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
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  privacyText: { flexShrink: 1 },
});
