import { useNavigation } from '@react-navigation/native';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useChooseBooklet } from '../../hooks/useBooklet';
import type { UnsentItem } from '../../redux/attention';
import { selectActivityView, selectBooklet } from '../../redux/booklets';

/** The way to the screen where this was written, unless that is gone. */
export function useOpenUnsent([{ entity, recordId, subject }]: UnsentItem): (() => void) | undefined {
  const navigation = useNavigation();
  const chooseBooklet = useChooseBooklet();
  const exists = useAppSelector((state) =>
    Boolean(
      entity === 'activity'
        ? selectActivityView(state, recordId)
        : selectBooklet(state, subject.enrollmentId),
    ),
  );
  if (!exists) return undefined;
  if (entity === 'activity')
    return () => navigation.navigate('Activity', { activityId: recordId }, { pop: true });
  return () => {
    chooseBooklet(subject.enrollmentId);
    if (entity === 'message') navigation.navigate('Messages', undefined, { pop: true });
    else navigation.navigate('Home', { screen: 'Skills' }, { pop: true });
  };
}
