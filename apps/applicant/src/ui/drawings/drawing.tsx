import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useColors } from '../theme';
import { drawingPaths, type DrawingName } from './drawing-paths';

const ASPECT_RATIO = 4 / 3;
const GRID_WIDTH = 96;
const STROKE_PIXELS = 2;

interface DrawingProps {
  name: DrawingName;
  width?: number;
}

/** A decorative line drawing with one accent highlight. */
export function Drawing({ name, width = 176 }: DrawingProps): ReactNode {
  const colors = useColors();
  const { shapes, lines, faintLines, accentLines } = drawingPaths[name];
  return (
    <View aria-hidden>
      <Svg width={width} height={width / ASPECT_RATIO} viewBox="0 0 96 72">
        <G
          fill="none"
          strokeWidth={(STROKE_PIXELS * GRID_WIDTH) / Math.max(width, GRID_WIDTH)}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {shapes.map((outline) => (
            <Path key={outline} d={outline} fill={colors.background} stroke={colors.text} />
          ))}
          <Path d={faintLines} stroke={colors.divider} />
          <Path d={lines} stroke={colors.text} />
          <Path d={accentLines} stroke={colors.accent} />
        </G>
      </Svg>
    </View>
  );
}
