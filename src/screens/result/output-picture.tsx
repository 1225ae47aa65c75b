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
    minWidth: sizes.touchTarget + 2 * spacing.sm,
    minHeight: sizes.touchTarget + 2 * spacing.sm,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    overflow: 'hidden',
  },
  icon: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  corner: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
