import { isReadOnly, sameAnswer, type Answer } from '@tenon/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDates } from '../../hooks/useDates';
import { useMe, useNameOf } from '../../hooks/usePeople';
import { useAccount } from '../../hooks/useServices';
import { useWrite } from '../../hooks/useWrite';
import type { QuestionConflict } from '../../redux/attention';
import { selectActivityView, selectBooklet } from '../../redux/booklets';
import { GivenAnswer } from '../activity/questions/GivenAnswer';
import { Inset } from './Inset';

/** What another device answered. It can be restored until the activity is validated, even once handed in. */
export function OtherAnswer({
  activityId,
  conflict,
}: {
  activityId: string;
  conflict: QuestionConflict;
}): ReactNode {
  const { question, otherAnswer, otherUserId, otherAt } = conflict;
  const { t } = useTranslation();
  const { writes } = useAccount();
  const { dayAndTime } = useDates();
  const me = useMe();
  const nameOf = useNameOf();
  const write = useWrite();
  const activity = useAppSelector((state) => selectActivityView(state, activityId)?.activity);
  const booklet = useAppSelector((state) => activity && selectBooklet(state, activity.enrollmentId));
  const [displaced, setDisplaced] = useState<Answer>();
  if (!activity || !booklet) return null;

  const current = activity.answers[question.id];
  const kept = sameAnswer(current, otherAnswer);
  const give = (answer: Answer): Promise<void> => writes.answer(activityId, { [question.id]: answer });
  const restore = {
    label: t('sync.conflict.restore'),
    onPress() {
      setDisplaced(current);
      void write(give(otherAnswer), t('sync.conflict.restored'));
    },
  };
  const undo = displaced
    ? { label: t('sync.conflict.undo'), onPress: () => write(give(displaced)) }
    : undefined;
  const editable = activity.state !== 'validated' && !isReadOnly(booklet);
  const origin = {
    name: otherUserId === me.id ? t('sync.conflict.ownDevice') : nameOf(otherUserId),
    when: dayAndTime(otherAt),
  };
  return (
    <Inset
      outlined={kept}
      label={t(kept ? 'sync.conflict.kept' : 'sync.conflict.replaced', origin)}
      action={editable ? (kept ? undo : restore) : undefined}
    >
      <GivenAnswer question={question} answer={otherAnswer} />
    </Inset>
  );
}
