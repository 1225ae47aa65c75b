import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlurredFill } from './blurred-fill';
import { computePreviewLayout } from './preview-geometry';
import type { Frame } from '../../../model/export-options';
import type { Size } from '../../../planner/resolution-tier';
import type { EditorSession } from '../../../stores/editor-session';
import { useColors } from '../../../ui/theme';

interface FramedPictureProps {
  session: EditorSession;
  frame: Frame;
  imageUri: string;
  maxSize: Size;
  borderRadius: number;
  /** Read by a screen reader. A picture without one is decorative. */
  label?: string;
  /** Drawn over the image, at its size. */
  video?: ReactNode;
  /** Drawn over the whole canvas. */
  children?: ReactNode;
}

/** Shows the source as `frame` exports it. */
export function FramedPicture({
  session,
  frame,
  imageUri,
  maxSize,
  borderRadius,
  label,
  video,
  children,
}: FramedPictureProps) {
  const colors = useColors();
  const layout = computePreviewLayout(session.source, frame, maxSize);
  const canvasSize = { width: layout.canvasWidth, height: layout.canvasHeight };
  const contentBounds = {
    left: layout.contentX,
    top: layout.contentY,
    width: layout.contentWidth,
    height: layout.contentHeight,
  };

  return (
    <View
      accessible={label !== undefined}
      role="img"
      aria-label={label}
      aria-hidden={label === undefined}
      style={[styles.canvas, canvasSize, { borderRadius, backgroundColor: colors.media }]}
    >
      {layout.backgroundFill === 'blur' && (
        <BlurredFill session={session} imageUri={imageUri} layout={layout} />
      )}
      <View style={[styles.content, contentBounds]}>
        {/* A disk cache would keep a copy of the user's picture after the session is closed. */}
        <Image
          testID="picture"
          source={imageUri}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
        {video}
      </View>
      <View style={[styles.outline, { borderRadius, borderColor: colors.onMedia }]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { overflow: 'hidden', pointerEvents: 'none' },
  content: { position: 'absolute' },
  // Separates black bars from a dark background.
  outline: { position: 'absolute', inset: 0, borderWidth: 1, opacity: 0.16 },
});
