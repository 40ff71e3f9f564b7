import { Text } from '@mantine/core';
import { isCountable, respondentRole, type DistributionReport, type QuestionSummary } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ToneChip } from '../../../components/ToneChip';
import { ChoiceBars } from './ChoiceBars';
import { FirstAnswers } from './FirstAnswers';

export function QuestionCard({
  report,
  summary,
}: {
  report: DistributionReport;
  summary: QuestionSummary;
}): ReactNode {
  const { t } = useTranslation();
  const { question, answered, average } = summary;
  const respondent = t(`terms.role.${respondentRole(question.respondent, report)}`);
  const answers = isCountable(question) ? (
    <ChoiceBars summary={summary} />
  ) : (
    <FirstAnswers distributionId={report.id} question={question} />
  );

  return (
    <Card
      title={question.label}
      hint={`${respondent} · ${t('monitoring.distribution.answers', { count: answered })}`}
      actions={
        average !== null && (
          <ToneChip tone="accent">{t('monitoring.distribution.average', { average })}</ToneChip>
        )
      }
    >
      {answered > 0 ? (
        answers
      ) : (
        <Text size="sm" c="dimmed">
          {t('monitoring.distribution.noAnswers')}
        </Text>
      )}
    </Card>
  );
}
