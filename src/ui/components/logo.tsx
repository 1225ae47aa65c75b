import Svg, { Path } from 'react-native-svg';

import { logoGeometry } from '../logo-geometry';
import { useColors } from '../theme';

export function Logo({ size }: { size: number }) {
  const colors = useColors();
  const { gridSize, ringPath, ringStrokeWidth, playPath, playStrokeWidth } = logoGeometry;

  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${gridSize} ${gridSize}`}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d={ringPath} fill="none" stroke={colors.accent} strokeWidth={ringStrokeWidth} />
      <Path d={playPath} fill={colors.text} stroke={colors.text} strokeWidth={playStrokeWidth} />
    </Svg>
  );
}
