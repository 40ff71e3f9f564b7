import { useNavigation } from '@react-navigation/native';
import { awaitedSides, turnOf } from '@tenon/domain';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { useAccount, useEngine } from '../../hooks/useServices';
import { useWrite } from '../../hooks/useWrite';
import { useForm, useReadActivity } from './useActivity';

const confirmations = {
  submit: 'form.status.handedIn',
  validate: 'form.validated',
  reopen: 'form.reopened',
} as const;

type Command = (action: keyof typeof confirmations, seenRev: number, comment?: string) => Promise<boolean>;

/** Submits, validates or reopens, and leaves the form once that is stored. Resolves with whether it was. */
export function useCommand(): Command {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useEngine();
  const { writes } = useAccount();
  const { activityId, role, side, template } = useForm();
  const readActivity = useReadActivity();
  const write = useWrite();

  function isLastPart(): boolean {
    const activity = readActivity();
    return !!activity && awaitedSides(activity, template).every((awaited) => awaited === side);
  }

  return async (action, seenRev, comment) => {
    const outcome = action === 'submit' && isLastPart() ? 'form.submitted' : confirmations[action];
    const confirmation = store.getState().syncStatus.offline ? 'form.keptOffline' : outcome;
    const stored = await write(writes.command(activityId, action, seenRev, comment), t(confirmation));
    if (!stored) return false;
    void impactAsync(ImpactFeedbackStyle.Light);
    // A supervisor who hands in last stays, since validating is theirs to do next.
    const activity = readActivity();
    const validatesNext = activity && turnOf(role, activity, template) === 'validate';
    if (!validatesNext && navigation.isFocused()) navigation.goBack();
    return true;
  };
}
