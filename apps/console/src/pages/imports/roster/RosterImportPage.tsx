import { Select } from '@mantine/core';
import { bookletRoles, bookletRoleSchema, type RosterChoices, type RosterPreview } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'react-router';
import { ImportFlow } from '../ImportFlow';
import { useImportFile } from '../useImportFile';
import { RosterDone } from './RosterDone';
import { RosterProgress } from './RosterProgress';
import { RosterReview } from './RosterReview';
import { useCohortDrafts } from './useCohortDrafts';
import { confirmStopping, useRosterRun } from './useRosterRun';

export default function RosterImportPage(): ReactNode {
  const { t } = useTranslation();
  const [address] = useSearchParams();
  const source = useImportFile<RosterPreview, RosterChoices>('roster', {
    cohortId: address.get('into') ?? undefined,
  });
  const drafts = useCohortDrafts(source);
  const { run, start, resume } = useRosterRun();
  const preview = source.read?.preview;

  function review(goBack: () => void): ReactNode {
    if (run) return <RosterProgress run={run} onResume={resume} />;
    return (
      preview && (
        <RosterReview
          preview={preview}
          drafts={drafts}
          reading={source.reading}
          onBack={goBack}
          onImport={start}
        />
      )
    );
  }

  return (
    <ImportFlow
      source={source}
      parent={{ label: t('shell.nav.users'), to: '/users' }}
      choices={
        <Select
          label={t('rosterImport.defaultRole')}
          data={bookletRoles.map((value) => ({ value, label: t(`terms.role.${value}`) }))}
          value={source.choices.role ?? preview?.defaultRole}
          onChange={(role) => source.choose({ role: bookletRoleSchema.parse(role) })}
        />
      }
      review={review}
      confirmLeaving={run ? confirmStopping : undefined}
      result={
        preview &&
        run?.left.length === 0 && (
          <RosterDone results={run.results} problems={preview.problems} cohortId={source.choices.cohortId} />
        )
      }
    />
  );
}
