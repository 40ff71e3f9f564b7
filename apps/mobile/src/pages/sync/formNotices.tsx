import { useNavigation } from '@react-navigation/native';
import Warning2 from 'iconsax-react-nativejs/dist/esm/Warning2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Notice } from '../../components/Notice';
import { sameItems, useAppSelector } from '../../hooks/useAppSelector';
import { useAccount } from '../../hooks/useServices';
import { useWrite } from '../../hooks/useWrite';
import { selectConflicts, selectUnsent } from '../../redux/attention';
import { layout } from '../../theme/layout';
import { useForm } from '../activity/useActivity';
import { reasonOf } from './content';
import { OtherAnswer } from './OtherAnswer';

/** At the top of a form: that a change to it was refused, or met another device's answers. */
export function SyncNotices(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { writes } = useAccount();
  const { activityId } = useForm();
  const write = useWrite();
  const conflicted = useAppSelector((state) => selectConflicts(state, activityId).length > 0);
  const refusal = useAppSelector((state) => {
    const item = selectUnsent(state).refused.find(([{ recordId }]) => recordId === activityId);
    return item && reasonOf(item, t);
  });
  return (
    <>
      {refusal && (
        <Notice
          tone="late"
          title={t('sync.alarms.refused')}
          message={refusal}
          action={{
            label: t('unsent.seeOptions'),
            onPress: () => navigation.navigate('Sync', undefined, { pop: true }),
          }}
        />
      )}
      {conflicted && (
        <Notice
          icon={Warning2}
          title={t('sync.alarms.conflict')}
          message={t('sync.alarms.conflictHint')}
          action={{ label: t('sync.checked'), onPress: () => write(writes.dismissConflicts(activityId)) }}
        />
      )}
    </>
  );
}

/** Under a question: marks it as one to check, and offers the other answer back. */
export function QuestionConflicts({ questionId }: { questionId: string }): ReactNode {
  const { t } = useTranslation();
  const { activityId } = useForm();
  const conflicts = useAppSelector(
    (state) => selectConflicts(state, activityId).filter((conflict) => conflict.questionId === questionId),
    sameItems,
  );
  if (conflicts.length === 0) return null;
  return (
    <>
      <View style={layout.chips}>
        <Chip tone="pending" icon={Warning2} label={t('sync.conflict.mark')} />
      </View>
      {conflicts.map((conflict) => (
        <OtherAnswer key={conflict.otherAt} activityId={activityId} conflict={conflict} />
      ))}
    </>
  );
}
