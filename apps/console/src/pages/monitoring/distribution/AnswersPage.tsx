import type { DistributionReport, ListedAnswer, QuestionSummary } from '@tenon/domain';
import { MessageText } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams, useSearchParams } from 'react-router';
import { useDistributionReportQuery, useListedAnswersQuery } from '../../../api/monitoring';
import { AnswerValue } from '../../../components/answers/AnswerValue';
import { EmptyState } from '../../../components/EmptyState';
import { Person } from '../../../components/Person';
import { Loaded } from '../../../components/states';
import { DataTable, type Column } from '../../../components/table/DataTable';
import { useListState } from '../../../components/table/useListState';
import { NotFoundPage } from '../../../shell/NotFoundPage';
import { useDatedTitle } from '../../cohorts/activities/useDatedTitle';
import { ExportButton } from '../parts/ExportButton';
import { MonitoringHeader } from '../parts/MonitoringHeader';
import { monitoringPaths } from '../paths';

function Answers({ report, summary }: { report: DistributionReport; summary: QuestionSummary }): ReactNode {
  const { t } = useTranslation();
  const { id, cohort } = report;
  const title = useDatedTitle(report);
  const { question, answered } = summary;
  const list = useListState({ sort: 'name' });
  const columns: Column<ListedAnswer>[] = [
    {
      header: t('terms.role.apprentice'),
      sort: 'name',
      width: '30%',
      cell: (row) => (
        <Person to={monitoringPaths.activity(row.enrollmentId, row.id)} name={row.apprentice.displayName} />
      ),
    },
    {
      header: t('monitoring.distribution.answer'),
      cell: ({ answer }) => <AnswerValue question={question} answer={answer} />,
    },
  ];

  return (
    <>
      <MonitoringHeader
        title={question.label}
        cohort={cohort}
        parents={[{ label: title, to: monitoringPaths.distribution(id) }]}
        subtitle={t('monitoring.distribution.answers', { count: answered })}
      >
        <ExportButton sheets={[{ view: ['distributions', id, 'answers'], name: title }]} />
      </MonitoringHeader>
      <DataTable
        label={question.label}
        list={list}
        query={useListedAnswersQuery({ ...list.params, id, questionId: question.id })}
        columns={columns}
        searchLabel={t('monitoring.distribution.search')}
        empty={
          <EmptyState
            icon={MessageText}
            title={t('monitoring.distribution.noAnswers')}
            hint={t('monitoring.distribution.hint')}
          />
        }
      />
    </>
  );
}

/** All the answers to one question of a distribution. */
export default function AnswersPage(): ReactNode {
  const [address] = useSearchParams();
  return (
    <Loaded query={useDistributionReportQuery(useParams().id!)}>
      {(report) => {
        const summary = report.questions.find(({ question }) => question.id === address.get('question'));
        return summary ? <Answers report={report} summary={summary} /> : <NotFoundPage />;
      }}
    </Loaded>
  );
}
