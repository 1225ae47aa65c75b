import { Image } from 'expo-image';
import { router } from 'expo-router';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getOutputThumbnailUri } from '../../jobs/job-files';
import type { Output } from '../../model/output';
import type { Size } from '../../planner/resolution-tier';
import { Touchable } from '../../ui/components/touchable';
import { radius, sizes, spacing, TRANSITION_MS, useColors } from '../../ui/theme';

/** A panorama is cropped to this, so that it stays a touch target. */
export const MIN_PICTURE_SIDE = sizes.touchTarget + 2 * spacing.sm;

interface OutputPictureProps {
  output: Output;
  size: Size;
  /** Read by a screen reader. */
  label: string;
  /** Drawn over the picture. */
  children?: ReactNode;
}

/** An output's thumbnail, which opens the viewer. */
export function OutputPicture({ output, size, label, children }: OutputPictureProps) {
  const colors = useColors();
  const isVideo = output.kind === 'video';

  function openViewer(): void {
    const params = { jobId: output.jobId, outputIndex: output.index };
    router.navigate({ pathname: '/viewer/[jobId]', params });
  }

  return (
    <Touchable
      aria-label={label}
      onPress={openViewer}
      style={[styles.picture, size, { backgroundColor: colors.surfaceRaised }]}
    >
      <Image
        source={getOutputThumbnailUri(output)}
        // A copy in the disk cache would outlive a deleted job.
        cachePolicy="memory"
        transition={TRANSITION_MS}
        style={StyleSheet.absoluteFill}
      />
      {/* Outlines black bars against the dark background. */}
      <View style={[StyleSheet.absoluteFill, styles.outline, { borderColor: colors.onMedia }]} />
      <View
        style={[styles.icon, !isVideo && styles.corner, { backgroundColor: colors.mediaOverlay }]}
      >
        {isVideo ? (
          <Play color={colors.onMedia} fill={colors.onMedia} size={sizes.icon} />
        ) : (
          <Maximize2 color={colors.onMedia} size={sizes.icon} />
        )}
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  picture: {
    minWidth: MIN_PICTURE_SIDE,
    minHeight: MIN_PICTURE_SIDE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    overflow: 'hidden',
  },
  outline: { borderWidth: StyleSheet.hairlineWidth, borderRadius: radius.lg, opacity: 0.12 },
  icon: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  corner: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
