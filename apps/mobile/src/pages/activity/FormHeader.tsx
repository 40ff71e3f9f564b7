import { useNavigation } from '@react-navigation/native';
import { groupOf, isBlank, isQuestionOpen } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, OfflineChip, PendingChip } from '../../components/Chip';
import { BackHeader } from '../../components/Header';
import { ProgressBar } from '../../components/Progress';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useNameOf } from '../../hooks/usePeople';
import { pendingStateOf } from '../../sync/outbox/pendingChange';
import { layout } from '../../theme/layout';
import { summaryOf } from '../activities/summaries';
import { useActivityCaption } from '../activities/useActivityCaption';
import { useActivity, useForm } from './useActivity';

export function FormHeader(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { activityId, booklet, role, readOnly } = useForm();
  const nameOf = useNameOf();
  const summary = useActivity((view) => summaryOf(view, role));
  const { caption, late } = useActivityCaption(summary);
  const pending = useAppSelector(({ outbox }) =>
    pendingStateOf(
      outbox.changes.filter(
        ({ entity, recordId, payload }) =>
          (entity === 'rating' ? payload.activityId : recordId) === activityId,
      ),
    ),
  );
  const { done, total } = useActivity(({ activity, template }) => {
    const required = template.questions.filter(
      (question) => !readOnly && question.required && isQuestionOpen(role, activity, template, question),
    );
    return {
      done: required.filter(({ id }) => !isBlank(activity.answers[id])).length,
      total: required.length,
    };
  });
  const settled = readOnly || summary.state === 'validated';

  return (
    <BackHeader
      title={summary.title}
      caption={role === 'apprentice' ? caption : `${nameOf(booklet.apprentice.id)} · ${caption}`}
    >
      {(pending || !settled) && (
        <View style={layout.chips}>
          {total === 0 && <Chip label={t(`common.groups.${groupOf(summary)}`)} tone="center" />}
          {late && <Chip label={t('common.late')} tone="late" />}
          <OfflineChip />
          {pending && (
            <Touchable hitSlop={12} onPress={() => navigation.navigate('Sync')}>
              <PendingChip refused={pending === 'refused'} />
            </Touchable>
          )}
          {total > 0 && (
            <Text variant="caption" style={styles.count}>
              {t('form.requiredDone', { done, total })}
            </Text>
          )}
        </View>
      )}
      {total > 0 && <ProgressBar share={done / total} />}
    </BackHeader>
  );
}

const styles = StyleSheet.create({
  // As tall as a chip, so that the form does not move when one comes and goes.
  count: { marginLeft: 'auto', paddingVertical: 2 },
});
