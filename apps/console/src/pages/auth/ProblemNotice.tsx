import { Button, Text } from '@mantine/core';
import { colors } from '@tenon/brand';
import type { Problem, Remedy } from '@tenon/sign-in';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';

export function ProblemNotice({
  problem,
  onRemedy,
}: {
  problem: Problem;
  onRemedy(remedy: Remedy): void;
}): ReactNode {
  const { t } = useTranslation();
  const { name, remedy, minutes } = problem;
  return (
    <Notice tone="late">
      <Text size="sm" fw={600}>
        {t(`signIn.problems.${name}.title`)}
      </Text>
      <Text size="sm" c={colors.text}>
        {t(`signIn.problems.${name}.message`, { minutes })}
      </Text>
      {remedy && (
        <Button size="sm" mt="xs" color={colors.timber} onClick={() => onRemedy(remedy)}>
          {t(`signIn.remedies.${remedy}`)}
        </Button>
      )}
    </Notice>
  );
}
