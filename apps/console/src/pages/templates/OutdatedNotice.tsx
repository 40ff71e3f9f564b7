import { Button, Stack, Text } from '@mantine/core';
import type { AdminTemplate } from '@tenon/domain';
import { Clock } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutdatedQuery, useRedistributeMutation } from '../../api/distributions';
import { ActionNotice } from '../../components/ActionNotice';
import { confirmAndRun } from '../../components/confirm';
import { Notice } from '../../components/Notice';
import { Titled } from '../../components/Titled';
import { useFormat } from '../../i18n/useFormat';

// It appears on saving, which can be done from far down a long form.
function reveal(notice: HTMLElement | null): void {
  notice?.scrollIntoView({ block: 'center' });
}

/** Offers a template's current version to its dates to come. */
export function OutdatedNotice({ template: { id, version } }: { template: AdminTemplate }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [redistribute, { isLoading }] = useRedistributeMutation();
  const outdated = useOutdatedQuery(id).data ?? [];
  const blank = outdated.filter(({ started }) => !started);
  if (blank.length === 0) return null;

  const words = t('templates.redistribute', { returnObjects: true, version });
  const cohorts = new Map(blank.map(({ cohortId, cohortName }) => [cohortId, cohortName]));
  const datesIn = (cohortId: string): string =>
    blank.flatMap((date) => (date.cohortId === cohortId ? format.day(date.dueDate) : [])).join(' · ');
  const effect = (
    <Stack gap="sm">
      <Text size="sm">{words.effect}</Text>
      {[...cohorts].map(([cohortId, name]) => (
        <Titled key={cohortId} title={name} detail={datesIn(cohortId)} />
      ))}
      {blank.length < outdated.length && (
        <Notice>{t('templates.started', { count: outdated.length - blank.length })}</Notice>
      )}
    </Stack>
  );
  const run = () => confirmAndRun({ ...words, effect }, () => redistribute(id));

  return (
    <ActionNotice
      ref={reveal}
      tone="pending"
      icon={Clock}
      text={t('templates.outdated', { count: blank.length })}
    >
      <Button variant="white" size="xs" loading={isLoading} onClick={run}>
        {words.action}
      </Button>
    </ActionNotice>
  );
}
