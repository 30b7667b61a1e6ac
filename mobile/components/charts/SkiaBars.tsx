import {
  Canvas,
  DashPathEffect,
  Line,
  RoundedRect,
  vec,
} from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import type { BarCanvasProps } from '../../models/chart';
import { colors } from '../../styles/colors';

const GRID_LINES = [0, 0.5, 1];
const BAR_WIDTH_MAX = 28;
const SQUARE = { x: 0, y: 0 };

export default function SkiaBars({
  heights,
  selectedIndex,
  width,
  height,
}: BarCanvasProps): ReactNode {
  const slot = width / heights.length;
  const barWidth = Math.min(slot * 0.66, BAR_WIDTH_MAX);
  const yOf = (share: number): number => 1 + (height - 2) * (1 - share);
  const bars = heights.map((share, index) => {
    const radius = Math.min(barWidth / 2, 6, share * height);
    const round = { x: radius, y: radius };
    const rect = {
      x: slot * index + (slot - barWidth) / 2,
      y: yOf(share),
      width: barWidth,
      height: yOf(0) - yOf(share),
    };
    return {
      index,
      shape: {
        rect,
        topLeft: round,
        topRight: round,
        bottomLeft: SQUARE,
        bottomRight: SQUARE,
      },
    };
  });

  return (
    <Canvas style={{ width, height }}>
      {GRID_LINES.map(share => (
        <Line
          key={share}
          p1={vec(0, yOf(share))}
          p2={vec(width, yOf(share))}
          color={colors.divider}
          strokeWidth={1}
        >
          {share > 0 && <DashPathEffect intervals={[4, 4]} />}
        </Line>
      ))}
      {bars.map(({ index, shape }) => (
        <RoundedRect
          key={index}
          rect={shape}
          color={index === selectedIndex ? colors.darkBlue : colors.blue}
        />
      ))}
    </Canvas>
  );
}
