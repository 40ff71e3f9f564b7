import { Anchor, Box, Spoiler, Stack } from '@mantine/core';
import { useIntersection } from '@mantine/hooks';
import type { Question } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useListedAnswersQuery } from '../../../api/monitoring';
import { AnswerValue } from '../../../components/answers/AnswerValue';
import { shownName } from '../../../components/Person';
import { Loaded } from '../../../components/states';
import { monitoringPaths } from '../paths';

export function FirstAnswers({
  distributionId: id,
  question,
}: {
  distributionId: string;
  question: Question;
}): ReactNode {
  const { t } = useTranslation();
  // A form may have 200 such questions, so only those near the screen are loaded and kept fresh.
  const { ref, entry } = useIntersection({ rootMargin: '100%' });
  const query = useListedAnswersQuery(
    { id, questionId: question.id, pageSize: 3 },
    { skip: !entry?.isIntersecting },
  );

  return (
    <Stack ref={ref} gap={6}>
      <Loaded query={query}>
        {({ items, total }) => (
          <>
            {items.map(({ id: activityId, enrollmentId, apprentice, answer }) => (
              <Box key={activityId} px="sm" py={8} bg="gray.0" bdrs="md">
                <Spoiler
                  maxHeight={162}
                  fz="xs"
                  styles={{ control: { fontSize: 'inherit' } }}
                  showLabel={t('monitoring.distribution.readMore')}
                  hideLabel={t('monitoring.distribution.readLess')}
                >
                  <AnswerValue question={question} answer={answer} />
                </Spoiler>
                <Anchor
                  component={Link}
                  to={monitoringPaths.activity(enrollmentId, activityId)}
                  size="xs"
                  c="dimmed"
                >
                  {shownName(apprentice.displayName)}
                </Anchor>
              </Box>
            ))}
            {total > items.length && (
              <Anchor
                component={Link}
                to={monitoringPaths.answers(id, question.id)}
                size="sm"
                fw={600}
                mt={4}
                mr="auto"
              >
                {t('monitoring.distribution.seeAll', { count: total })}
              </Anchor>
            )}
          </>
        )}
      </Loaded>
    </Stack>
  );
}
