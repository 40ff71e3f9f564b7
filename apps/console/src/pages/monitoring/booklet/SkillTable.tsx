import { Table, Text } from '@mantine/core';
import {
  bookletRoles,
  compareRatings,
  isAcquired,
  latestRatingsBySkill,
  type Rating,
  type Skill,
} from '@tenon/domain';
import { TickCircle } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shownName } from '../../../components/Person';
import { ToneChip } from '../../../components/ToneChip';
import { useFormat } from '../../../i18n/useFormat';
import { Disclosure } from '../parts/Disclosure';
import classes from '../parts/monitoring.module.css';
import { Level } from './Level';
import { useBooklet } from './useBooklet';

function RatingEntry({ rating }: { rating: Rating }): ReactNode {
  const format = useFormat();
  const { people } = useBooklet();
  return (
    <div>
      <Level rating={rating} />
      <Text size="sm" className={classes.typed}>
        {rating.comment}
      </Text>
      <Text size="xs" c="dimmed">
        {shownName(people[rating.raterId]?.displayName)} · {format.instant(rating.ratedAt)}
      </Text>
    </div>
  );
}

function AllRatings({ ratings }: { ratings: Rating[] }): ReactNode {
  const { t } = useTranslation();
  if (ratings.length === 0) return null;
  const latestFirst = ratings.toSorted((one, other) => compareRatings(other, one));
  return (
    <Disclosure label={t('booklet.skills.ratings', { count: ratings.length })}>
      {latestFirst.map((rating) => (
        <RatingEntry key={rating.id} rating={rating} />
      ))}
    </Disclosure>
  );
}

/** Each skill with the latest of these ratings from each role, and on request all of them. */
export function SkillTable({
  skills,
  ratings,
}: {
  skills: Pick<Skill, 'id' | 'label'>[];
  ratings: Rating[];
}): ReactNode {
  const { t } = useTranslation();
  const latest = latestRatingsBySkill(ratings);
  return (
    <Table>
      <Table.Thead>
        <Table.Tr>
          <Table.Th>{t('booklet.skills.skill')}</Table.Th>
          {bookletRoles.map((role) => (
            <Table.Th key={role} w="19%">
              {t(`terms.role.${role}`)}
            </Table.Th>
          ))}
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {skills.map(({ id, label }) => (
          <Table.Tr key={id} style={{ verticalAlign: 'baseline' }}>
            <Table.Td>
              <Text size="sm" fw={500} className={classes.typed}>
                {label}{' '}
                {isAcquired(latest.get(id)) && (
                  <ToneChip tone="done" icon={TickCircle}>
                    {t('booklet.skills.acquired')}
                  </ToneChip>
                )}
              </Text>
              <AllRatings ratings={ratings.filter(({ skillId }) => skillId === id)} />
            </Table.Td>
            {bookletRoles.map((role) => (
              <td key={role} className={Table.classes.td}>
                <Level rating={latest.get(id)?.[role]} />
              </td>
            ))}
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}
