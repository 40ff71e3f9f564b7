import { colors, fills, tones } from '@tenon/brand';
import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import { At, Stroke } from './shapes';

const people = {
  bun: {
    ground: fills.company,
    skin: '#F7D9C0',
    shirt: colors.accent,
    top: colors.timber,
    shape: 'M-12-3a12 12 0 0 1 7-13a6 6 0 1 1 10 0a12 12 0 0 1 7 13q-9-1-13-7q-3 6-11 7z',
  },
  hardHat: {
    ground: fills.center,
    skin: '#C68A5E',
    shirt: tones.center.ink,
    top: tones.pending.ground,
    shape: 'M-15-6v-3h3a12 12 0 0 1 24 0h3v3z',
  },
  curls: {
    ground: tones.pending.ground,
    skin: '#A56B46',
    shirt: tones.done.ink,
    top: colors.text,
    shape:
      'M-11 0a6 6 0 0 1-3-11a7 7 0 0 1 8-8a8 8 0 0 1 12 0a7 7 0 0 1 8 8a6 6 0 0 1-3 11q0-10-11-10t-11 10z',
  },
};

export type Sitter = keyof typeof people;

/** Head and shoulders, in a disc of radius 28. */
export function Portrait({ of, ...place }: { of: Sitter; x: number; y: number; scale?: number }): ReactNode {
  const { ground, skin, shirt, top, shape } = people[of];
  return (
    <At {...place}>
      <Circle r={28} fill={ground} />
      <Path d="M-19 20.6q3-10 19-10t19 10a28 28 0 0 1-38 0z" fill={shirt} />
      <Path d="M-4 4h8v7a4 4 0 0 1-8 0z" fill={skin} />
      <Circle cy={-3} r={11.5} fill={skin} />
      <Path d={shape} fill={top} />
      <Stroke d="M-4-2v0.5M4-2v0.5M-3 3q3 2.5 6 0" color={colors.text} width={1.6} />
    </At>
  );
}
