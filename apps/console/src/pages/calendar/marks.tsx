import { Center } from '@mantine/core';
import { colors, dueMarkStrokes, fills, tones } from '@tenon/brand';
import type { DueMark, HighlightKind } from '@tenon/domain';
import { Building, Edit2, Flag, Teacher } from 'iconsax-reactjs';
import type { ReactNode } from 'react';

const kindIcons = { company: Building, center: Teacher, exam: Edit2, other: Flag };

/** To be drawn on its kind's fill. */
export function KindGlyph({ kind }: { kind: HighlightKind }): ReactNode {
  const Glyph = kindIcons[kind];
  return (
    <Glyph aria-hidden size={12} variant="Bold" color={kind === 'exam' ? colors.card : tones[kind].ink} />
  );
}

export function KindSwatch({ kind }: { kind: HighlightKind }): ReactNode {
  return (
    <Center w={18} h={18} bdrs={6} bg={fills[kind]}>
      <KindGlyph kind={kind} />
    </Center>
  );
}

export function DueGlyph({ mark }: { mark: DueMark }): ReactNode {
  return (
    <svg aria-hidden width={11} height={11} viewBox="0 0 10 10">
      <path {...dueMarkStrokes[mark]} fill="none" strokeLinecap="round" strokeLinejoin="round" />
    </svg>
  );
}
