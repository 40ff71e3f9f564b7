import { useNavigation } from '@react-navigation/native';
import { groupOf, isBlank, isQuestionOpen } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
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

/** With less than this above the keyboard, a full header and the buttons would leave too little to type in. */
const roomToType = 440;

export function FormHeader(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { activityId, booklet, role, readOnly } = useForm();
  const nameOf = useNameOf();
  const summary = useActivity((view) => summaryOf(view, role));
  // The form itself says when it was validated, so its header keeps the due date.
  const { caption, late } = useActivityCaption({ ...summary, validatedAt: null });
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
  const { height, fontScale } = useWindowDimensions();
  const cramped = useKeyboardState(
    (keyboard) => keyboard.isVisible && height - keyboard.height < roomToType * fontScale,
  );

  return (
    <BackHeader
      title={summary.title}
      brief={cramped}
      caption={role === 'apprentice' ? caption : `${nameOf(booklet.apprentice.id)} · ${caption}`}
    >
      {!cramped && (pending || !settled) && (
        <View style={layout.chips}>
          {late ? (
            <Chip label={t('common.late')} tone="late" />
          ) : (
            <Chip label={t(`common.groups.${groupOf(summary)}`)} tone="center" />
          )}
          <OfflineChip />
          {pending && (
            <Touchable hitSlop={12} onPress={() => navigation.navigate('Sync')}>
              <PendingChip refused={pending === 'refused'} />
            </Touchable>
          )}
        </View>
      )}
      {!cramped && total > 0 && (
        <View style={[layout.row, styles.progress]}>
          <View style={layout.fill}>
            <ProgressBar share={done / total} />
          </View>
          <Text variant="caption">{t('form.requiredDone', { done, count: total })}</Text>
        </View>
      )}
    </BackHeader>
  );
}

const styles = StyleSheet.create({ progress: { marginTop: -2 } });
