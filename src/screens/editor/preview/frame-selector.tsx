import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { FramedPicture } from './framed-picture';
import type { Frame } from '../../../model/export-options';
import { FRAMES } from '../../../model/export-options';
import { CANVAS_ASPECT_RATIO } from '../../../planner/resolution-tier';
import type { EditorSession } from '../../../stores/editor-session';
import { Text } from '../../../ui/components/text';
import { Touchable } from '../../../ui/components/touchable';
import { strings } from '../../../ui/strings';
import { radius, spacing, typography, useColors } from '../../../ui/theme';
import { useOptions } from '../use-options';

export const FRAME_CHOICE_WIDTH = 76;

const RING_WIDTH = 2;
/** The selection ring and the gap inside it, on both sides of a picture. */
const RING_EXTENT = 4 * RING_WIDTH;
const MAX_PICTURE_WIDTH = FRAME_CHOICE_WIDTH - RING_EXTENT;
const MAX_FONT_SCALE = 1.2;

interface FrameSelectorProps {
  session: EditorSession;
  imageUri: string;
  direction: 'row' | 'column';
  height: number;
}

/** Offers each frame as a small copy of the user's own picture. */
export function FrameSelector({ session, imageUri, direction, height }: FrameSelectorProps) {
  const colors = useColors();
  const { options, selectOptions } = useOptions(session);
  const { fontScale } = useWindowDimensions();

  const rowCount = direction === 'column' ? FRAMES.length : 1;
  const choiceHeight = (height - (rowCount - 1) * spacing.sm) / rowCount;
  const labelHeight = typography.label.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  const pictureHeight = clamp(
    choiceHeight - labelHeight - RING_WIDTH - RING_EXTENT,
    0,
    MAX_PICTURE_WIDTH / CANVAS_ASPECT_RATIO,
  );

  function renderPicture(frame: Frame) {
    const pictureProps = { session, frame, imageUri };
    if (frame !== 'original' || direction === 'row') {
      const maxSize = { width: MAX_PICTURE_WIDTH, height: pictureHeight };
      return <FramedPicture {...pictureProps} maxSize={maxSize} borderRadius={radius.sm} />;
    }

    // Without the outline, a landscape picture's label would be nearer to the next choice.
    const width = pictureHeight * CANVAS_ASPECT_RATIO;
    const maxSize = { width: Math.max(0, width - RING_EXTENT), height: pictureHeight };
    const borderColor = options.frame === 'original' ? 'transparent' : colors.textMuted;
    return (
      <View style={[styles.outline, { width, height: pictureHeight, borderColor }]}>
        <FramedPicture {...pictureProps} maxSize={maxSize} borderRadius={radius.sm / 2} />
      </View>
    );
  }

  return (
    <View
      role="radiogroup"
      aria-label={strings.editor.preview.frame}
      style={[styles[direction], { height }]}
    >
      {FRAMES.map((frame) => {
        const isSelected = frame === options.frame;
        return (
          <Touchable
            key={frame}
            role="radio"
            aria-label={strings.common.frameNames[frame]}
            aria-checked={isSelected}
            onPress={() => selectOptions({ frame })}
            style={styles.choice}
          >
            <View style={[styles.pictureSlot, { height: pictureHeight + RING_EXTENT }]}>
              <View style={[styles.ring, isSelected && { borderColor: colors.text }]}>
                {renderPicture(frame)}
              </View>
            </View>
            <Text
              variant="label"
              color={isSelected ? 'text' : 'textMuted'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              numberOfLines={1}
            >
              {strings.common.frameNames[frame]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg },
  column: { justifyContent: 'space-between' },
  choice: { width: FRAME_CHOICE_WIDTH, alignItems: 'center', gap: RING_WIDTH },
  pictureSlot: { justifyContent: 'center' },
  outline: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.sm,
  },
  ring: {
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
    borderRadius: radius.md,
  },
});
