import { Text } from '@mantine/core';
import type { Answer, Question } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Photo } from './Photo';

/** One answer of any type, without the options that were not chosen. */
export function AnswerValue({ question, answer }: { question: Question; answer: Answer }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (question.type === 'photo') return <Photo fileId={String(answer)} label={question.label} />;

  function inWords(): string {
    if (question.type === 'date') return format.day(String(answer));
    return question.type === 'scale' ? t('answers.outOfFive', { step: answer }) : [answer].flat().join(' · ');
  }
  return (
    <Text size="sm" dir="auto" style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>
      {inWords()}
    </Text>
  );
}
