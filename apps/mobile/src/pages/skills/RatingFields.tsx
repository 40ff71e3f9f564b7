import { limits, skillLevels } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Choice } from '../../components/Choice';
import { LongText } from '../../components/LongText';
import { Text } from '../../components/Text';
import { useLevelName } from '../../hooks/useLevelName';
import { useMe } from '../../hooks/usePeople';
import type { RatingForm } from './useRatingForm';

export function RatingFields({ form }: { form: RatingForm }): ReactNode {
  const { t } = useTranslation();
  const levelName = useLevelName();
  const { role } = useMe();
  return (
    <>
      <View role="radiogroup" aria-label={t('skills.level')} style={{ gap: 6, marginBottom: 6 }}>
        {skillLevels.map((level) => (
          <Choice
            key={level}
            leading={
              <Text variant="input" weight={700} style={{ fontVariant: ['tabular-nums'] }}>
                {level}
              </Text>
            }
            label={levelName(level, role)}
            checked={level === form.level}
            onPress={() => form.setLevel(level)}
          />
        ))}
      </View>
      <LongText
        limit={limits.commentLength}
        hideLabel
        label={t('skills.comment')}
        placeholder={t('skills.comment')}
        value={form.comment}
        onChangeText={form.setComment}
      />
    </>
  );
}
