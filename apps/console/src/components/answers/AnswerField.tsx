import type { Answer, Question } from '@tenon/domain';
import { Calendar, Camera, TextalignLeft } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import classes from './answers.module.css';
import { AnswerValue } from './AnswerValue';
import { Choices } from './Choices';

const icons = { text: TextalignLeft, date: Calendar, photo: Camera };

interface AnswerFieldProps {
  question: Question;
  answer: Answer | undefined;
  /** A blank field then says what it takes, and not that it was left unanswered. */
  preview: boolean;
}

export function AnswerField({ question, answer, preview }: AnswerFieldProps): ReactNode {
  const { t } = useTranslation();
  const { type } = question;
  if (type === 'single' || type === 'multi' || type === 'scale')
    return <Choices question={question} answer={answer} />;
  if (answer === undefined) {
    const Glyph = icons[type];
    return (
      <div className={classes.blank}>
        <Glyph size={18} aria-hidden />
        {t(preview ? `answers.blank.${type}` : 'answers.unanswered')}
      </div>
    );
  }
  return (
    <div className={type === 'photo' ? undefined : classes.field}>
      <AnswerValue question={question} answer={answer} />
    </div>
  );
}
