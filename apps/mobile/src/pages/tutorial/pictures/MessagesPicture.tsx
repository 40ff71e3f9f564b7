import { colors, fills } from '@tenon/brand';
import type { ReactNode } from 'react';
import { Circle, Rect } from 'react-native-svg';
import { Portrait } from './Portrait';
import { At, Slab, Sparkle, Stroke, Words } from './shapes';

/** A tutor, an apprentice and a referent in one conversation. */
export function MessagesPicture(): ReactNode {
  return (
    <>
      <Portrait of="hardHat" x={50} y={54} scale={1.1} />
      <At x={90} y={26}>
        <Slab width={146} height={52} />
        <Words x={20} y={20} width={104} />
      </At>
      <Portrait of="bun" x={230} y={132} scale={1.1} />
      <Rect x={42} y={102} width={148} height={60} rx={14} fill={colors.timber} />
      <Stroke d="M62 124h108" color={colors.card} width={6} />
      <Stroke d="M62 140h70" color={fills.company} width={6} />
      <Portrait of="curls" x={50} y={210} scale={1.1} />
      <At x={90} y={188}>
        <Slab width={84} height={44} />
        {[1, 0.6, 0.3].map((opacity, dot) => (
          <Circle key={dot} cx={25 + dot * 17} cy={22} r={5} fill={colors.timber} opacity={opacity} />
        ))}
      </At>
      <Sparkle x={220} y={212} color={fills.exam} />
      <Sparkle x={258} y={70} scale={0.7} color={fills.exam} />
    </>
  );
}
