import type { FormErrors } from '@mantine/form';
import { useDebouncedValue } from '@mantine/hooks';
import {
  cohortInputSchema,
  foldText,
  type RosterChoices,
  type RosterPreview,
  type RosterRow,
} from '@tenon/domain';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { zodErrors } from '../../../components/forms/zodErrors';
import type { ImportFile } from '../useImportFile';
import type { Roster } from './useRosterRun';

interface CohortDraft {
  /** `new`, `none` or a cohort's id. Null until the admin has chosen. */
  destination: string | null;
  name: string;
  startDate: string | null;
  endDate: string | null;
  frameworkId: string | null;
}

/** The apprentices of a cohort that doesn't exist, or with an empty name, those for whom the file names none. */
export interface CohortGroup {
  name: string;
  apprentices: number;
  draft: CohortDraft;
  errors: FormErrors;
  edit(changes: Partial<CohortDraft>): void;
}

export interface CohortDrafts {
  groups: CohortGroup[];
  /** The preview's rows, each with the cohort that the admin gave it. They follow once typing pauses. */
  rows: RosterRow[];
  /** What there is to save, or null while a group has errors. */
  toRoster(): Roster | null;
}

/** Puts apprentices in the cohorts to be created, given as pairs of the file's name and the admin's. */
function inNewCohorts(rows: RosterRow[], names: [string, string][]): RosterRow[] {
  const newNames = new Map(names.map(([inFile, typed]) => [foldText(inFile), typed]));
  const spellings = new Set(rows.map(({ cohort }) => cohort));
  const bySpelling = new Map([...spellings].map((spelling) => [spelling, newNames.get(foldText(spelling))]));
  return rows.map((row) => {
    const cohort = bySpelling.get(row.cohort);
    if (cohort === undefined || row.role !== 'apprentice' || row.cohortId) return row;
    return row.status === 'new'
      ? { ...row, cohort }
      : { ...row, cohort, status: 'changed', changes: [...row.changes, 'cohort'] };
  });
}

/** What the admin decides for the apprentices that the file doesn't put in an existing cohort. */
export function useCohortDrafts({
  read,
  choices,
  choose,
}: ImportFile<RosterPreview, RosterChoices>): CohortDrafts {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(new Map<string, Partial<CohortDraft>>());
  const validate = zodErrors(cohortInputSchema, { endDate: t('cohorts.form.endBeforeStart') });
  const wouldLosePairings = read?.preview.problems.some(({ code }) => code === 'no_cohort');

  // One class's list, imported from a cohort's own page, is meant for that cohort whatever the file calls it.
  const assumeSameCohort = useEffectEvent(({ missingCohorts, rows }: RosterPreview) => {
    const [only, another] = missingCohorts.filter(({ name }) => name);
    const { cohortId, aliases } = choices;
    const namesOthers = another || rows.some((row) => row.cohortId);
    if (cohortId && !aliases && only && !namesOthers) choose({ aliases: [{ name: only.name, cohortId }] });
  });
  useEffect(() => {
    if (read) assumeSameCohort(read.preview);
  }, [read]);

  const groups = (read?.preview.missingCohorts ?? []).map(({ name, apprentices }): CohortGroup => {
    const existingId = name
      ? choices.aliases?.find((alias) => alias.name === name)?.cohortId
      : choices.cohortId;
    const usual = name ? 'new' : wouldLosePairings ? null : 'none';
    const blank = { destination: usual, name, startDate: null, endDate: null, frameworkId: null };
    const draft = { ...blank, ...typed.get(name), ...(existingId && { destination: existingId }) };

    // An existing cohort changes who is new to it, so the server compares again.
    function edit({ destination, ...fields }: Partial<CohortDraft>): void {
      const cohortId = destination && !['new', 'none'].includes(destination) ? destination : undefined;
      const changes = destination && !cohortId ? { destination } : fields;
      setTyped((all) => new Map(all).set(name, { ...all.get(name), ...changes }));
      if (!destination || cohortId === existingId) return;
      const others = choices.aliases?.filter((alias) => alias.name !== name) ?? [];
      choose(name ? { aliases: cohortId ? [...others, { name, cohortId }] : others } : { cohortId });
    }

    const unchosen = draft.destination ? {} : { destination: t('rosterImport.cohorts.choose') };
    return {
      name,
      apprentices,
      draft,
      edit,
      errors: draft.destination === 'new' ? validate(draft) : unchosen,
    };
  });

  const created = groups.filter(({ draft }) => draft.destination === 'new');
  const names = JSON.stringify(created.map(({ name, draft }) => [name, draft.name.trim()]));
  const [pausedNames] = useDebouncedValue(names, 300);
  const rows = read?.preview.rows;
  return {
    groups,
    rows: useMemo(() => inNewCohorts(rows ?? [], JSON.parse(pausedNames)), [rows, pausedNames]),
    toRoster() {
      if (!rows || groups.some(({ errors }) => Object.keys(errors).length > 0)) return null;
      return {
        rows: inNewCohorts(rows, JSON.parse(names)).filter(({ status }) => status !== 'unchanged'),
        cohorts: created.map(({ draft }) => cohortInputSchema.parse(draft)),
      };
    },
  };
}
