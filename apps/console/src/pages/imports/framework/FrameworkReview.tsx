import { Button, Select, SimpleGrid, Stack, TextInput } from '@mantine/core';
import {
  frameworkInputSchema,
  limits,
  type Framework,
  type FrameworkChoices,
  type FrameworkPreview,
} from '@tenon/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { codeOf } from '../../../api/failures';
import { useFrameworksQuery } from '../../../api/frameworks';
import { useImportFrameworkMutation } from '../../../api/imports';
import { Card } from '../../../components/Card';
import { zodErrors } from '../../../components/forms/zodErrors';
import { notifyFailure } from '../../../components/notify';
import { ActionBar } from '../ActionBar';
import { PreviewFigures } from '../Figures';
import { Problems } from '../Problems';
import type { ImportFile } from '../useImportFile';
import { AbsentSkills } from './AbsentSkills';
import { SkillsTable } from './SkillsTable';

interface FrameworkReviewProps {
  source: ImportFile<FrameworkPreview, FrameworkChoices>;
  preview: FrameworkPreview;
  title: string;
  onTitle(title: string): void;
  onBack(): void;
  onSaved(framework: Framework): void;
}

const titleErrors = zodErrors(frameworkInputSchema.pick({ title: true }));

export function FrameworkReview({
  source,
  preview,
  title,
  onTitle,
  onBack,
  onSaved,
}: FrameworkReviewProps): ReactNode {
  const { t } = useTranslation();
  const frameworks = useFrameworksQuery({ pageSize: 1_000 }).data?.items ?? [];
  const [save, { isLoading }] = useImportFrameworkMutation();
  const [archive, setArchive] = useState(false);
  const { rows, problems, absent, rev } = preview;
  const { frameworkId } = source.choices;
  const titleError = frameworkId ? undefined : titleErrors({ title }).title;
  const summary = t('frameworkImport.summary', {
    blocks: t('frameworkImport.blocks', { count: new Set(rows.map(({ block }) => block)).size }),
    skills: t('frameworkImport.skills', { count: rows.filter(({ skill }) => skill).length }),
  });

  function fail(error: unknown): void {
    notifyFailure(error, { too_large: t('frameworkImport.tooMany', { limit: limits.skillsPerFramework }) });
    if (codeOf(error) === 'edit_conflict') source.choose({});
  }

  function submit(): void {
    const target = frameworkId ? { frameworkId, baseRev: rev } : { title };
    save({ rows, archiveAbsent: archive && absent.length > 0, ...target })
      .unwrap()
      .then(onSaved, fail);
  }

  return (
    <>
      <PreviewFigures rows={rows} problems={problems} />
      <Card title={t('frameworkImport.where')}>
        <Stack>
          <SimpleGrid cols={2} maw="56rem">
            <Select
              label={t('frameworkImport.destination')}
              data={[
                { value: 'new', label: t('frameworkImport.create') },
                ...frameworks.map(({ id, title: label }) => ({ value: id, label })),
              ]}
              value={frameworkId ?? 'new'}
              onChange={(id) => source.choose({ frameworkId: id && id !== 'new' ? id : undefined })}
            />
            {!frameworkId && (
              <TextInput
                label={t('frameworkImport.name')}
                value={title}
                error={titleError}
                onChange={({ target }) => onTitle(target.value)}
              />
            )}
          </SimpleGrid>
          {absent.length > 0 && <AbsentSkills absent={absent} archive={archive} onChange={setArchive} />}
        </Stack>
      </Card>
      <Problems problems={problems} hint={t('imports.problems.hint')} />
      <SkillsTable rows={rows} />
      <ActionBar onBack={onBack} summary={summary}>
        <Button
          loading={source.reading || isLoading}
          disabled={rows.length === 0 || Boolean(titleError)}
          onClick={submit}
        >
          {t('frameworkImport.submit')}
        </Button>
      </ActionBar>
    </>
  );
}
