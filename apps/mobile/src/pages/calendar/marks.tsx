import { colors, dueMarkStrokes, tones } from '@tenon/brand';
import type { DueMark, HighlightKind } from '@tenon/domain';
import { memo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { kindIcons } from './kindIcons';

export function DueGlyph({ mark, size = 10 }: { mark: DueMark; size?: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 10 10">
      <Path {...dueMarkStrokes[mark]} fill="none" strokeLinecap="round" strokeLinejoin="round" />
    </Svg>
  );
}

interface KindGlyphProps {
  kind: HighlightKind;
  size: number;
  /** On the year's stronger fills. */
  strong?: boolean;
}

export const KindGlyph = memo(function KindGlyph({ kind, size, strong }: KindGlyphProps): ReactNode {
  const Glyph = kindIcons[kind];
  return (
    <Glyph size={size} variant="Bold" color={strong && kind === 'exam' ? colors.card : tones[kind].ink} />
  );
});
