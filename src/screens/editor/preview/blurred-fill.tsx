import { Image } from 'expo-image';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';

import type { FrameLayout } from '../../../../modules/transcoder/contract';
import type { EditorSession } from '../../../stores/editor-session';
import { TRANSITION_MS } from '../../../ui/theme';

/** iOS halves `blurRadius`, and uses it as the sigma in pixels of the image file. */
const IOS_SIGMA_PER_RADIUS = 0.5;
/** Android downscales the file to the view, then blurs at quarter size with a sigma of 0.4 radii. */
const ANDROID_SIGMA_PER_RADIUS = 4 * 0.4;

interface BlurredFillProps {
  session: EditorSession;
  imageUri: string;
  /** In points. */
  layout: FrameLayout;
}

/** Covers a black canvas with the picture, blurred and dimmed as in the export. */
export function BlurredFill({ session, imageUri, layout }: BlurredFillProps) {
  const { width, height } = session.source;
  const coverScale = Math.max(layout.canvasWidth / width, layout.canvasHeight / height);
  const fileScale = Math.min(1, session.previewSidePx / Math.max(width, height));
  if (coverScale === 0) {
    return null;
  }

  return (
    <View testID="blurred-fill" style={[styles.fill, { opacity: layout.blurBrightness }]}>
      <Image
        source={imageUri}
        blurRadius={computeBlurRadius(layout.blurSigmaPx, fileScale / coverScale)}
        cachePolicy="memory"
        transition={TRANSITION_MS}
        style={{ width: width * coverScale, height: height * coverScale }}
      />
    </View>
  );
}

/** expo-image documents `blurRadius` in points, but each phone applies it to a bitmap's pixels. */
function computeBlurRadius(sigmaPt: number, filePixelsPerPt: number): number {
  const androidPixelsPerPt = Math.min(filePixelsPerPt, PixelRatio.get());
  return Platform.select({
    ios: (sigmaPt * filePixelsPerPt) / IOS_SIGMA_PER_RADIUS,
    android: Math.max(1, Math.floor((sigmaPt * androidPixelsPerPt) / ANDROID_SIGMA_PER_RADIUS)),
    default: sigmaPt,
  });
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
