import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Share2 from 'lucide-react-native/icons/share-2';
import X from 'lucide-react-native/icons/x';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PhotoPage } from './photo-page';
import { VideoPage } from './video-page';
import type { Job } from '../../model/job';
import type { Output } from '../../model/output';
import { IconButton } from '../../ui/components/icon-button';
import { useBottomInset } from '../../ui/components/screen';
import { SegmentBar } from '../../ui/components/segment-bar';
import { Text } from '../../ui/components/text';
import { strings } from '../../ui/strings';
import { sizes, spacing, useColors } from '../../ui/theme';
import { SaveIconButton } from '../result/save-buttons';
import { useOutputSharing } from '../result/use-output-sharing';
import { useScreenCloser } from '../shared/use-screen-closer';

const MAX_FONT_SCALE = 1.3;

interface OutputViewerProps {
  job: Job;
  output: Output;
  previousOutput: Output | undefined;
  nextOutput: Output | undefined;
  onSelect: (output: Output) => void;
}

/** One output on black, in both themes, with its actions around it. */
export function OutputViewer({
  job,
  output,
  previousOutput,
  nextOutput,
  onSelect,
}: OutputViewerProps) {
  const colors = useColors();
  const closeScreen = useScreenCloser();
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useBottomInset();
  const isFocused = useIsFocused();
  const shareOutputs = useOutputSharing();
  const hasSeveralClips = job.totalSteps > 1;
  const showPrevious = () => showClip(previousOutput);
  const showNext = () => showClip(nextOutput);

  function showClip(clip: Output | undefined): void {
    if (clip !== undefined) {
      const title = strings.result.viewer.formatClipTitle(clip.index, job.totalSteps);
      AccessibilityInfo.announceForAccessibility(title);
      onSelect(clip);
    }
  }

  return (
    <View style={[styles.screen, { backgroundColor: colors.media, paddingTop, paddingBottom }]}>
      {isFocused && <StatusBar style="light" />}
      {hasSeveralClips && (
        <View style={styles.segments}>
          <SegmentBar segmentCount={job.totalSteps} filledCount={output.index} />
        </View>
      )}
      <View style={styles.bar}>
        <IconButton icon={X} label={strings.common.close} variant="media" onPress={closeScreen} />
        <View accessible style={styles.title}>
          <Text variant="heading" color="onMedia" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {strings.common.modeNames[job.mode]}
          </Text>
          <Text
            variant="caption"
            color="onMedia"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.details}
          >
            {strings.result.formatFileDetails(output)}
          </Text>
        </View>
        <SaveIconButton outputs={[output]} labels={strings.result.saveLabels} />
        <IconButton
          icon={Share2}
          label={strings.result.share}
          variant="media"
          onPress={() => shareOutputs([output])}
        />
      </View>
      {output.kind === 'image' ? (
        <PhotoPage photo={output} />
      ) : (
        <VideoPage key={output.id} video={output} onPrevious={showPrevious} onNext={showNext} />
      )}
      {hasSeveralClips && (
        <View style={styles.bar}>
          <IconButton
            icon={ChevronLeft}
            label={strings.result.viewer.previousClip}
            variant="media"
            disabled={!previousOutput}
            onPress={showPrevious}
            style={!previousOutput && styles.disabled}
          />
          <Text weight="semibold" color="onMedia" isCentered isTabular style={styles.title}>
            {strings.result.viewer.formatClipTitle(output.index, job.totalSteps)}
          </Text>
          <IconButton
            icon={ChevronRight}
            label={strings.result.viewer.nextClip}
            variant="media"
            disabled={!nextOutput}
            onPress={showNext}
            style={!nextOutput && styles.disabled}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  segments: { height: spacing.lg, marginHorizontal: spacing.sm },
  bar: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  title: { flex: 1 },
  details: { opacity: 0.7 },
  disabled: { opacity: 0.3 },
});
