import { SimpleGrid } from '@mantine/core';
import { completionIn, progressOf, type DistributionReport } from '@tenon/domain';
import { EyeSlash } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { useDistributionReportQuery } from '../../../api/monitoring';
import { Notice } from '../../../components/Notice';
import { Loaded } from '../../../components/states';
import { useFormat } from '../../../i18n/useFormat';
import { useDatedTitle } from '../../cohorts/activities/useDatedTitle';
import { ExportButton } from '../parts/ExportButton';
import { Figures, ShareFigure } from '../parts/Figures';
import { MonitoringHeader } from '../parts/MonitoringHeader';
import { monitoringPaths } from '../paths';
import { RemindButton } from '../reminders/RemindButton';
import { QuestionCard } from './QuestionCard';

function Summary({ report }: { report: DistributionReport }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, title, cohort, tally, questions } = report;
  const name = useDatedTitle(report);
  const handedIn = progressOf(tally.submitted + tally.validated, completionIn(tally).total);

  return (
    <>
      <MonitoringHeader
        title={title}
        cohort={cohort}
        subtitle={t('monitoring.due', { day: format.day(report.dueDate) })}
      >
        <ExportButton
          sheets={[
            {
              label: t('monitoring.distribution.exportSummary'),
              view: ['distributions', id],
              name: `${t('monitoring.distribution.summary')} ${name}`,
            },
            {
              label: t('monitoring.distribution.exportAnswers'),
              view: ['distributions', id, 'answers'],
              name,
            },
          ]}
        />
        {!cohort.closed && <RemindButton late={tally.late} within={{ distributionId: id }} />}
      </MonitoringHeader>
      {report.replaced && <Notice>{t('monitoring.distribution.replaced')}</Notice>}
      {report.withdrawn && !report.replaced && (
        <Notice tone="other" icon={EyeSlash}>
          {t('monitoring.distribution.withdrawn')}
        </Notice>
      )}
      <Figures tally={tally} listOf={(filter) => monitoringPaths.grid(cohort.id, { filter, from: id })}>
        <ShareFigure label={t('monitoring.figures.handedIn')} progress={handedIn} />
      </Figures>
      <Notice>{t(questions.length > 0 ? 'monitoring.distribution.hint' : 'answers.noQuestions')}</Notice>
      <SimpleGrid type="container" cols={{ base: 1, '44rem': 2 }} spacing="sm">
        {questions.map((summary) => (
          <QuestionCard key={summary.question.id} report={report} summary={summary} />
        ))}
      </SimpleGrid>
    </>
  );
}

export default function DistributionPage(): ReactNode {
  const query = useDistributionReportQuery(useParams().id!);
  return <Loaded query={query}>{(report) => <Summary report={report} />}</Loaded>;
}
