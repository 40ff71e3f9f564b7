import { colors, tones } from '@tenon/brand';
import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

interface Place {
  x: number;
  y: number;
}

export function At({
  x,
  y,
  tilt = 0,
  scale = 1,
  children,
}: Place & { tilt?: number; scale?: number; children: ReactNode }): ReactNode {
  return <G transform={`translate(${x} ${y}) rotate(${tilt}) scale(${scale})`}>{children}</G>;
}

export function Stroke({
  d,
  color,
  width = 3,
  dotted,
}: {
  d: string;
  color: string;
  width?: number;
  dotted?: boolean;
}): ReactNode {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeDasharray={dotted ? '0.1 8' : undefined}
    />
  );
}

/** A white card on its flat shadow. */
export function Slab({ width, height }: { width: number; height: number }): ReactNode {
  return (
    <>
      <Rect y={4} width={width} height={height} rx={14} fill={colors.timber} opacity={0.08} />
      <Rect width={width} height={height} rx={14} fill={colors.card} />
    </>
  );
}

/** A title and a caption, in no language. */
export function Words({ x, y, width }: Place & { width: number }): ReactNode {
  return (
    <>
      <Stroke d={`M${x} ${y}h${width}`} color={colors.timber} width={6} />
      <Stroke d={`M${x} ${y + 13}h${width * 0.6}`} color={colors.onTimberInactive} width={5} />
    </>
  );
}

export function Tick(place: Place & { scale?: number }): ReactNode {
  return (
    <At {...place}>
      <Circle r={11} fill={tones.done.ink} />
      <Stroke d="M-4.5 0.5l3 3 6-6.5" color={colors.card} width={2.5} />
    </At>
  );
}

export function Sparkle({
  color = colors.accentBright,
  ...place
}: Place & { scale?: number; color?: string }): ReactNode {
  return (
    <At {...place}>
      <Path d="M0-9Q1-1 9 0Q1 1 0 9Q-1 1-9 0Q-1-1 0-9z" fill={color} />
    </At>
  );
}
