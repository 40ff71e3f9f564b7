import { Button, Stack } from '@mantine/core';
import type { FrameworkPreview, ImportProblemCode, RosterPreview } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { ActionBar } from './ActionBar';
import { ColumnsTable } from './ColumnsTable';
import classes from './imports.module.css';
import { describeProblem, severityLooks } from './Problems';
import { ReadingChoices } from './ReadingChoices';
import type { ImportFile } from './useImportFile';

interface ColumnsStepProps {
  source: ImportFile;
  preview: RosterPreview | FrameworkPreview;
  choices: ReactNode;
  onNext(): void;
}

const blocking: ImportProblemCode[] = ['no_rows', 'no_email_column', 'no_skill_column'];
const aboutColumns: ImportProblemCode[] = [
  ...blocking,
  'guessed_encoding',
  'no_header',
  'other_sheet',
  'guessed_column',
  'second_column',
  'unread_addresses',
  'no_skills',
  'no_blocks',
];

export function ColumnsStep({ source, preview, choices, onNext }: ColumnsStepProps): ReactNode {
  const { t } = useTranslation();
  const { table, problems } = preview;
  const notices = problems.filter(({ code }) => aboutColumns.includes(code));

  return (
    <>
      {notices.map((problem, index) => (
        <Notice key={index} {...severityLooks[problem.severity]}>
          {describeProblem(problem)}
        </Notice>
      ))}
      <Card title={t('imports.columns.title')}>
        <Stack>
          <div className={classes.fields}>
            <ReadingChoices source={source} table={table} />
            {choices}
          </div>
          <ColumnsTable key={`${table.sheet} ${table.headerLine}`} source={source} table={table} />
        </Stack>
      </Card>
      <ActionBar backLabel={t('imports.file.another')} onBack={source.close}>
        <Button
          loading={source.reading}
          disabled={notices.some(({ code }) => blocking.includes(code))}
          onClick={onNext}
        >
          {t('imports.columns.next')}
        </Button>
      </ActionBar>
    </>
  );
}
