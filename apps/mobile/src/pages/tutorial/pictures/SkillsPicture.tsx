import { colors, fills, tones } from '@tenon/brand';
import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { At, Slab, Sparkle, Stroke, Tick, Words } from './shapes';

const levels = [colors.hairline, fills.company, colors.accentBright, tones.done.ink, colors.field];

/** The five levels of a skill as steps, climbed to the one that earns its medal. */
export function SkillsPicture(): ReactNode {
  return (
    <>
      <At x={24} y={58}>
        <Slab width={212} height={178} />
        <Words x={22} y={25} width={76} />
        {levels.map((fill, level) => (
          <Rect
            key={level}
            x={18 + level * 36}
            y={142 - level * 22}
            width={31}
            height={20 + level * 22}
            rx={9}
            fill={fill}
          />
        ))}
        <Stroke d="M33 126q18-46 86-64" color={colors.timber} dotted />
        <Tick x={141.5} y={57} scale={1.1} />
      </At>
      <At x={224} y={52} tilt={10}>
        <Path d="M-20 16l-8 40l14-7l10 11l6-38zM20 16l8 40l-14-7l-10 11l-6-38z" fill={colors.timber} />
        <Circle r={32} fill={colors.accentBright} />
        <Circle r={24} fill="none" stroke={fills.company} strokeWidth={2} />
        <Path d="M0-14l4 9l10 1l-7 7l2 10l-9-5l-9 5l2-10l-7-7l10-1z" fill={colors.card} />
      </At>
      <Sparkle x={162} y={28} color={tones.done.ink} />
      <Sparkle x={258} y={160} scale={0.7} color={tones.done.ink} />
    </>
  );
}
