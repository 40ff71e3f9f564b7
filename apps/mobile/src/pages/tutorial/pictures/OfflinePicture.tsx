import { colors, fills, tones } from '@tenon/brand';
import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { At, Sparkle, Stroke, Tick, Words } from './shapes';

/** A form with a photo on a phone that has no signal, and the way that it will take to the cloud. */
export function OfflinePicture(): ReactNode {
  return (
    <>
      <Stroke d="M166 186c52 4 62-36 52-78" color={tones.center.ink} width={3.5} dotted />
      <Stroke d="M209 113l7-11l11 8" color={tones.center.ink} />
      <Path d="M188 90a20 20 0 0 1-3-40a30 30 0 0 1 58-3a21.5 21.5 0 0 1-2 43z" fill={colors.card} />
      <Tick x={214} y={63} scale={1.35} />
      <At x={32} y={52} tilt={-6}>
        <Rect width={114} height={196} rx={22} fill={colors.timber} />
        <Rect x={6} y={6} width={102} height={184} rx={17} fill={colors.card} />
        <Stroke d="M48 15h18" color={colors.timber} width={6} />
        <Words x={21} y={40} width={62} />
        <Rect x={17} y={68} width={80} height={60} rx={10} fill={tones.company.ground} />
        <Path d="M27 112a30 27 0 0 1 60 0q0 5-5 5h-50q-5 0-5-5z" fill={colors.accentBright} />
        <Stroke d="M41 105l6-9M54 104l6-10M67 105l6-8" color={tones.company.ground} />
        {[0, 1, 2, 3].map((choice) => (
          <Rect
            key={choice}
            x={17 + choice * 21}
            y={136}
            width={17}
            height={17}
            rx={5}
            fill={choice === 2 ? colors.accent : colors.field}
          />
        ))}
        <Rect x={17} y={162} width={80} height={18} rx={7} fill={colors.timber} />
      </At>
      <At x={38} y={54}>
        <Circle r={22} fill={colors.card} />
        <Stroke d="M-9 9v-3M-3 9v-7M3 9v-12M9 9v-17" color={fills.other} width={4} />
        <Stroke d="M-12-11l7 7M-5-11l-7 7" color={tones.late.ink} width={2.5} />
      </At>
      <Sparkle x={236} y={206} color={fills.center} />
      <Sparkle x={146} y={22} scale={0.7} color={fills.center} />
    </>
  );
}
