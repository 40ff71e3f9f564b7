import { Box, Group, Progress, Text } from '@mantine/core';
import { completionIn, type DistributionRow } from '@tenon/domain';
import { Clock, EyeSlash } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ToneChip } from '../../../components/ToneChip';

export function DistributionProgress({ distribution }: { distribution: DistributionRow }): ReactNode {
  const { t } = useTranslation();
  if (distribution.withdrawn) {
    return (
      <ToneChip tone="other" icon={EyeSlash}>
        {t('terms.withdrawn')}
      </ToneChip>
    );
  }
  const { late } = distribution.tally;
  const { done, total, percent } = completionIn(distribution.tally);
  return (
    <Group gap="sm" style={{ rowGap: 4 }}>
      <Box w={140}>
        <Text size="xs">{t('distributions.validatedOf', { count: done, total })}</Text>
        <Progress value={percent ?? 0} color="done" size={6} mt={4} aria-hidden />
      </Box>
      {late > 0 && (
        <ToneChip tone="late" icon={Clock}>
          {t('distributions.late', { late })}
        </ToneChip>
      )}
    </Group>
  );
}
