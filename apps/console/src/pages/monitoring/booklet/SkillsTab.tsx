import { Box } from '@mantine/core';
import { latestRatingsBySkill, skillProgressOf } from '@tenon/domain';
import { Award } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { CohortGap } from '../parts/CohortGap';
import { PercentBar } from '../parts/PercentBar';
import { SkillTable } from './SkillTable';
import { useBooklet } from './useBooklet';

export default function SkillsTab(): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'booklet.skills' });
  const { blocks, ratings, cohort } = useBooklet();
  const latest = latestRatingsBySkill(ratings);

  if (blocks.length === 0) {
    return (
      <Card>
        <CohortGap cohortId={cohort.id} lacking="framework" />
      </Card>
    );
  }
  return blocks.map((block) => {
    const { percent, ...share } = skillProgressOf([block], latest);
    const bar = (
      <Box w="12rem">
        <PercentBar percent={percent} />
      </Box>
    );
    return (
      <Card key={block.id} icon={Award} title={block.title} hint={t('share', share)} actions={bar}>
        <SkillTable skills={block.skills} ratings={ratings} />
      </Card>
    );
  });
}
