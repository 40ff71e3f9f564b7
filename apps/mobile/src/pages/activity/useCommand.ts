import { useNavigation } from '@react-navigation/native';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useServices';
import { useForm } from './useActivity';
import { useWrite } from './useWrite';

const confirmations = {
  submit: 'form.status.handedIn',
  validate: 'form.validated',
  reopen: 'form.reopened',
} as const;

type Command = (action: keyof typeof confirmations, seenRev: number, comment?: string) => Promise<void>;

/** Submits, validates or reopens, and leaves the form once that is stored. */
export function useCommand(): Command {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { writes } = useAccount();
  const { activityId } = useForm();
  const write = useWrite();
  return async (action, seenRev, comment) => {
    if (!(await write(writes.command(activityId, action, seenRev, comment), t(confirmations[action]))))
      return;
    void impactAsync(ImpactFeedbackStyle.Light);
    if (navigation.isFocused()) navigation.goBack();
  };
}
