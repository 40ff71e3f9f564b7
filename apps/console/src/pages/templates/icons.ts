import type { QuestionType, TemplateKind } from '@tenon/domain';
import {
  Calendar,
  Camera,
  ClipboardTick,
  DocumentText,
  EmojiHappy,
  Flag,
  Messages2,
  RecordCircle,
  Star1,
  TextalignLeft,
  TickSquare,
  type Icon,
} from 'iconsax-reactjs';

export const kindIcons: Record<TemplateKind, Icon> = {
  integration: Flag,
  followUp: Messages2,
  satisfaction: EmojiHappy,
  assessment: ClipboardTick,
  other: DocumentText,
};

export const questionIcons: Record<QuestionType, Icon> = {
  text: TextalignLeft,
  single: RecordCircle,
  multi: TickSquare,
  scale: Star1,
  date: Calendar,
  photo: Camera,
};
