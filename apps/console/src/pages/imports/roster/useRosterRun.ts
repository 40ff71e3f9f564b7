import { rosterBatches, type RosterImport, type RosterResult, type RosterRow } from '@tenon/domain';
import { t } from 'i18next';
import { useEffect, useRef, useState } from 'react';
import { client } from '../../../api/client';
import { confirm } from '../../../components/confirm';
import { isError } from '../Problems';

const peoplePerRequest = 200;

export interface Roster extends RosterImport {
  rows: RosterRow[];
}

export interface RosterRun {
  /** The requests that have yet to be answered. */
  left: Roster[];
  results: RosterResult[];
  total: number;
  failure?: unknown;
}

/** A part whose answer was lost may have been saved, in which case its second answer counts nobody. */
function asPreviewed({ rows, cohorts }: Roster, isFirst: boolean): RosterResult {
  const invited = rows.filter(({ status }) => status === 'new').length;
  const created = new Set(cohorts.map(({ name }) => name));
  const joins = ({ cohort, cohortId, status, changes }: RosterRow): boolean =>
    cohortId ? status === 'new' || changes.includes('cohort') : created.has(cohort);
  return {
    invited,
    changed: rows.length - invited,
    enrolled: rows.filter(joins).length,
    cohortsCreated: isFirst ? created.size : 0,
    problems: [],
  };
}

export function confirmStopping(): Promise<boolean> {
  const words = t('rosterImport.stop', { returnObjects: true });
  return confirm({
    title: words.question,
    body: words.effect,
    confirmLabel: words.action,
    destructive: true,
  });
}

/** Sends a roster part by part. A part that failed can be sent again, as the server only writes what differs. */
export function useRosterRun(): { run: RosterRun | null; start(roster: Roster): void; resume(): void } {
  const [run, setRun] = useState<RosterRun | null>(null);
  // Once its page is gone, nobody would see it fail.
  const onScreen = useRef(false);
  useEffect(() => {
    onScreen.current = true;
    return () => void (onScreen.current = false);
  }, []);

  async function advance({ failure: lastFailure, ...from }: RosterRun): Promise<void> {
    setRun(from);
    const [data, ...left] = from.left;
    if (!data || !onScreen.current) return;
    try {
      const answer = await client.call<RosterResult>({ method: 'POST', url: '/admin/imports/roster', data });
      const result =
        lastFailure && !answer.problems.some(isError) ? asPreviewed(data, from.results.length === 0) : answer;
      await advance({ ...from, left, results: [...from.results, result] });
    } catch (failure) {
      setRun({ ...from, failure });
    }
  }

  function start({ rows, cohorts }: Roster): void {
    const left = rosterBatches(rows, peoplePerRequest).map((part) => ({ rows: part, cohorts }));
    void advance({ left, results: [], total: rows.length });
  }

  return { run, start, resume: () => void (run && advance(run)) };
}
