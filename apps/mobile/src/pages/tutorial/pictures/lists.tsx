import { colors, fills, tones } from '@tenon/brand';
import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { Portrait, type Sitter } from './Portrait';
import { At, Slab, Sparkle, Stroke, Tick, Words } from './shapes';

const weeks = [fills.center, fills.company, fills.company, fills.center];
const activities = [
  { x: 22, y: 122, tone: tones.company, glyph: 'M20 35v-13l6 4v-4l6 4v-7h5v16z' },
  { x: 44, y: 184, tone: tones.center, glyph: 'M18 25l10-5l10 5l-10 5zM22 28v5q6 4 12 0v-5' },
];

/** A month of the calendar, behind the activities that are due in it. */
export function ActivitiesPicture(): ReactNode {
  return (
    <>
      <At x={116} y={18} tilt={7}>
        <Slab width={140} height={126} />
        <Path d="M0 28v-14a14 14 0 0 1 14-14h112a14 14 0 0 1 14 14v14z" fill={colors.timber} />
        <Stroke d="M34-5v14M106-5v14" color={colors.accentBright} width={7} />
        {weeks.map((fill, week) => (
          <At key={week} x={20} y={45 + week * 20}>
            <Stroke d="M0 0h64" color={fill} width={13} />
            <Circle cx={83} r={6.5} fill={week === 1 ? colors.accentBright : colors.field} />
            <Circle cx={101} r={6.5} fill={colors.field} />
          </At>
        ))}
      </At>
      {activities.map(({ x, y, tone, glyph }, index) => (
        <At key={y} x={x} y={y}>
          <Slab width={200} height={54} />
          <Rect x={11} y={10} width={34} height={34} rx={11} fill={tone.ground} />
          <Stroke d={glyph} color={tone.ink} width={1.8} />
          <Words x={60} y={21} width={82 - index * 16} />
          {index === 0 ? (
            <Tick x={174} y={27} />
          ) : (
            <Circle cx={174} cy={27} r={10} fill="none" stroke={colors.accentBright} strokeWidth={2.5} />
          )}
        </At>
      ))}
      <Portrait of="bun" x={60} y={72} scale={1.25} />
      <Sparkle x={24} y={28} />
      <Sparkle x={256} y={170} scale={0.7} />
    </>
  );
}

const apprentices: { of: Sitter; x: number; arc: string }[] = [
  { of: 'bun', x: 20, arc: 'a14 14 0 1 1-14 14' },
  { of: 'hardHat', x: 44, arc: 'a14 14 0 1 1-7 26' },
  { of: 'curls', x: 28, arc: 'a14 14 0 0 1 12 21' },
];

/** Three apprentices, each with how far their booklet has come. */
export function ApprenticesPicture(): ReactNode {
  return (
    <>
      {apprentices.map(({ of, x, arc }, index) => (
        <At key={of} x={x} y={26 + index * 73}>
          <Slab width={218} height={63} />
          <Portrait of={of} x={34} y={32} scale={0.82} />
          <Words x={71} y={25} width={78 - index * 9} />
          <Circle cx={187} cy={32} r={14} fill="none" stroke={colors.hairline} strokeWidth={5} />
          <Stroke d={`M187 18${arc}`} color={colors.accentBright} width={5} />
        </At>
      ))}
      <Tick x={236} y={29} scale={1.3} />
      <Sparkle x={22} y={130} />
      <Sparkle x={263} y={196} scale={0.7} />
    </>
  );
}
