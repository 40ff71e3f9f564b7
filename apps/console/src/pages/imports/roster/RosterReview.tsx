import { Button, Stack } from '@mantine/core';
import { limits, type RosterPreview } from '@tenon/domain';
import { useState, type ReactNode } from 'react';
import { flushSync } from 'react-dom';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { ActionBar } from '../ActionBar';
import { PreviewFigures } from '../Figures';
import { Problems } from '../Problems';
import { CohortChoice } from './CohortChoice';
import { RosterTable } from './RosterTable';
import type { CohortDrafts } from './useCohortDrafts';
import type { Roster } from './useRosterRun';

interface RosterReviewProps {
  preview: RosterPreview;
  drafts: CohortDrafts;
  reading: boolean;
  onBack(): void;
  onImport(roster: Roster): void;
}

export function RosterReview({ preview, drafts, reading, onBack, onImport }: RosterReviewProps): ReactNode {
  const { t } = useTranslation();
  const { groups, rows } = drafts;
  const [showErrors, setShowErrors] = useState(false);
  // The cohorts' own card asks about these two.
  const problems = preview.problems.filter(({ code }) => code !== 'unknown_cohort' && code !== 'no_cohort');
  const invited = rows.filter(({ status }) => status === 'new');
  const admins = invited.filter(({ role }) => role === 'admin').map(({ displayName }) => displayName);
  const toSave = rows.filter(({ status }) => status !== 'unchanged');
  const tooManyCohorts = groups.length > limits.cohortsPerImport;
  const upToDate = toSave.length === 0 && rows.length > 0;

  function submit(): void {
    const roster = drafts.toRoster();
    if (roster) return onImport(roster);
    flushSync(() => setShowErrors(true));
    document.querySelector<HTMLElement>('[aria-invalid="true"]')?.focus();
  }

  return (
    <>
      <PreviewFigures rows={rows} problems={problems} />
      {admins.length > 0 && (
        <Notice tone="pending">
          {t('rosterImport.admins', { count: admins.length, names: admins.join(', ') })}
        </Notice>
      )}
      {tooManyCohorts && (
        <Notice tone="late">{t('rosterImport.cohorts.tooMany', { limit: limits.cohortsPerImport })}</Notice>
      )}
      {groups.length > 0 && !tooManyCohorts && (
        <Card title={t('rosterImport.cohorts.title')} hint={t('rosterImport.cohorts.hint')}>
          <Stack>
            {groups.map((group) => (
              <CohortChoice key={group.name} group={group} showErrors={showErrors} />
            ))}
          </Stack>
        </Card>
      )}
      <Problems problems={problems} hint={t('imports.problems.hint')} />
      <RosterTable rows={rows} />
      <ActionBar
        onBack={onBack}
        summary={
          upToDate
            ? t('imports.preview.nothingToDo')
            : t('rosterImport.invitations', { count: invited.length })
        }
      >
        <Button loading={reading} disabled={toSave.length === 0 || tooManyCohorts} onClick={submit}>
          {t('rosterImport.submit', { count: toSave.length })}
        </Button>
      </ActionBar>
    </>
  );
}
