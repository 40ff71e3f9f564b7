import { sameAnswer } from '@tenon/domain';
import Warning2 from 'iconsax-react-nativejs/dist/esm/Warning2';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDates } from '../../hooks/useDates';
import { useMe, useNameOf } from '../../hooks/usePeople';
import { useAccount } from '../../hooks/useServices';
import { useWrite } from '../../hooks/useWrite';
import { selectConflicts } from '../../redux/attention';
import { selectActivityView, selectBooklet } from '../../redux/booklets';
import { useDatedTitle } from '../activities/useDatedTitle';
import { GivenAnswer } from '../activity/questions/GivenAnswer';
import { CardHeading } from './CardHeading';
import { Inset } from './Inset';
import { OtherAnswer } from './OtherAnswer';

export function ConflictCard({ activityId }: { activityId: string }): ReactNode {
  const { t } = useTranslation();
  const { writes } = useAccount();
  const { role } = useMe();
  const { dayAndTime } = useDates();
  const nameOf = useNameOf();
  const datedTitle = useDatedTitle();
  const write = useWrite();
  const view = useAppSelector((state) => selectActivityView(state, activityId));
  const booklet = useAppSelector((state) => view && selectBooklet(state, view.activity.enrollmentId));
  const conflicts = useAppSelector((state) => selectConflicts(state, activityId));
  if (!view || !booklet) return null;

  const { activity, template } = view;
  const dated = datedTitle(template.title, activity.dueDate);
  const title = role === 'apprentice' ? dated : `${dated} · ${nameOf(booklet.apprentice.id)}`;
  return (
    <Card>
      <CardHeading icon={Warning2} tone="late" title={title} caption={t('sync.alarms.conflict')} />
      {conflicts.map((conflict) => {
        const { question, otherAnswer, otherAt, editedAt } = conflict;
        const current = activity.answers[question.id];
        return (
          <Fragment key={question.id + otherAt}>
            <Text variant="caption" weight={600}>
              {question.label}
            </Text>
            {!sameAnswer(current, otherAnswer) && (
              <Inset outlined label={t('sync.conflict.ownKept', { when: dayAndTime(editedAt) })}>
                <GivenAnswer question={question} answer={current} />
              </Inset>
            )}
            <OtherAnswer activityId={activityId} conflict={conflict} />
          </Fragment>
        );
      })}
      <Button
        compact
        variant="soft"
        label={t('sync.checked')}
        onPress={() => write(writes.dismissConflicts(activityId))}
      />
    </Card>
  );
}
