import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';

import type { Output } from '../../model/output';
import { fitSize } from '../../planner/resolution-tier';
import { strings } from '../../ui/strings';
import { sizes, TRANSITION_MS } from '../../ui/theme';
import { MeasuredArea } from '../shared/measured-area';

/** A photo that zooms by a pinch or a double tap. */
export function PhotoPage({ photo }: { photo: Output }) {
  return (
    <MeasuredArea minHeight={sizes.touchTarget} style={styles.area}>
      {(area) => (
        <ResumableZoom extendGestures>
          <Image
            accessible
            accessibilityLabel={strings.result.viewer.photo}
            source={photo.fileUri}
            // Zooming must reveal the file's own pixels.
            allowDownscaling={false}
            cachePolicy="none"
            transition={TRANSITION_MS}
            style={fitSize(photo, area)}
          />
        </ResumableZoom>
      )}
    </MeasuredArea>
  );
}

const styles = StyleSheet.create({
  area: { overflow: 'hidden' },
});
