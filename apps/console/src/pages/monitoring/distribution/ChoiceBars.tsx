import { Progress, Stack } from '@mantine/core';
import { progressOf, type QuestionSummary } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/useFormat';
import { BarCaption } from '../parts/BarCaption';

export function ChoiceBars({
  summary: { question, counts, answered },
}: {
  summary: QuestionSummary;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isScale = question.type === 'scale';
  return (
    <Stack role="list" gap="xs">
      {(isScale ? counts.toReversed() : counts).map(({ choice, count }) => {
        const { percent } = progressOf(count, answered);
        return (
          <div key={choice} role="listitem">
            <BarCaption
              label={isScale ? t('answers.outOfFive', { step: choice }) : choice}
              value={`${format.number(count)} (${format.percent(percent)})`}
            />
            <Progress value={percent ?? 0} size={9} aria-hidden />
          </div>
        );
      })}
    </Stack>
  );
}
