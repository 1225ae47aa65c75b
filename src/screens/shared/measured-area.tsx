import type { ReactNode } from 'react';
import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Size } from '../../planner/resolution-tier';

interface MeasuredAreaProps {
  minHeight: number;
  style?: StyleProp<ViewStyle>;
  children: (size: Size) => ReactNode;
}

/** Takes the free height and passes its size to `children`, which cannot change that size. */
export function MeasuredArea({ minHeight, style, children }: MeasuredAreaProps) {
  const { width: windowWidth } = useWindowDimensions();
  const [size, setSize] = useState<Size | null>(null);

  return (
    <View
      testID="measured-area"
      style={[styles.area, { minHeight }, style]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is covered can report an empty layout.
        if (layout.width > 0) {
          setSize(layout);
        }
      }}
    >
      <View style={[StyleSheet.absoluteFill, styles.content, size === null && styles.unmeasured]}>
        {children(size ?? { width: windowWidth, height: minHeight })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1 },
  content: { justifyContent: 'center' },
  unmeasured: { opacity: 0 },
});
