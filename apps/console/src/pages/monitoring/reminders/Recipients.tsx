import { Anchor, Group, Stack, Title } from '@mantine/core';
import type { RemindedPerson, RemindOutcome } from '@tenon/domain';
import { TickCircle } from 'iconsax-reactjs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { Person } from '../../../components/Person';
import { ToneChip } from '../../../components/ToneChip';
import { NotJoined } from './NotJoined';

const peopleAtOnce = 50;

function PeopleList({ title, people }: { title: string; people: RemindedPerson[] }): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(peopleAtOnce);
  if (people.length === 0) return null;
  return (
    <div>
      <Title order={3} mb={6}>
        {title}
      </Title>
      <Stack
        role="group"
        aria-label={title}
        tabIndex={0}
        gap={8}
        p="sm"
        mah="25vh"
        bg="gray.0"
        bdrs="lg"
        style={{ overflowY: 'auto' }}
      >
        {people.slice(0, shown).map(({ id, displayName, role, activities, skipped }) => (
          <Group key={id} justify="space-between" gap="xs" wrap="nowrap">
            <Person
              name={displayName}
              detail={`${t(`terms.role.${role}`)} · ${t('reminders.activities', { count: activities })}`}
            />
            {skipped && <ToneChip tone="pending">{t(`reminders.obstacles.${skipped}`)}</ToneChip>}
          </Group>
        ))}
        {people.length > shown && (
          <Anchor component="button" size="sm" fw={600} onClick={() => setShown(shown + peopleAtOnce)}>
            {t('reminders.showMore')}
          </Anchor>
        )}
      </Stack>
    </div>
  );
}

export function Recipients({
  outcome: { people, unattended },
  sent,
}: {
  outcome: RemindOutcome;
  sent: boolean;
}): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'reminders' });
  const mailed = people.filter(({ skipped }) => !skipped);
  const skipped = people.filter((person) => person.skipped);
  return (
    <Stack>
      {people.length + unattended === 0 && (
        <Notice tone="done" icon={TickCircle}>
          {t('nobody')}
        </Notice>
      )}
      <PeopleList title={t(sent ? 'mailed' : 'willMail', { count: mailed.length })} people={mailed} />
      <PeopleList title={t('skipped', { count: skipped.length })} people={skipped} />
      {!sent && <NotJoined people={skipped} />}
      {unattended > 0 && <Notice tone="pending">{t('unattended', { count: unattended })}</Notice>}
    </Stack>
  );
}
