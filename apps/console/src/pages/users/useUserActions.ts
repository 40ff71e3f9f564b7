import type { AdminUser } from '@tenon/domain';
import { CloseCircle, Send2, Slash, TickCircle, type Icon } from 'iconsax-reactjs';
import { useTranslation } from 'react-i18next';
import {
  useEditUserMutation,
  useResendInvitationsMutation,
  useRevokeInvitationsMutation,
} from '../../api/users';
import { confirmAndRun } from '../../components/confirm';
import { notifyOutcome } from '../../components/notify';
import { useDeletionAction } from '../deletion/useDeletionAction';

interface Action {
  label: string;
  icon: Icon;
  /** The usual thing to do. */
  main?: boolean;
  /** Resolves to whether it was done. */
  run(): Promise<boolean>;
}

export function useInvitationActions(userIds: string[]): Record<'resend' | 'revoke', Action> {
  const { t } = useTranslation();
  const [resend] = useResendInvitationsMutation();
  const [revoke] = useRevokeInvitationsMutation();
  const count = userIds.length;

  function action(name: 'resend' | 'revoke', icon: Icon): Action {
    const words = {
      question: t(`invitations.${name}.question`, { count }),
      effect: t(`invitations.${name}.effect`),
      action: t(`invitations.${name}.action`, { count }),
      done: t(`invitations.${name}.done`, { count }),
    };
    const run = () =>
      confirmAndRun(words, () => ({ resend, revoke })[name](userIds), { destructive: name === 'revoke' });
    return { label: words.action, icon, main: name === 'resend', run };
  }

  return { resend: action('resend', Send2), revoke: action('revoke', CloseCircle) };
}

/** What can be done about one person's access, as it stands. */
function useAccessActions({ id, displayName: name, status, invitation }: AdminUser): Action[] {
  const { t } = useTranslation();
  const [edit] = useEditUserMutation();
  const { resend, revoke } = useInvitationActions([id]);

  if (status === 'disabled') {
    const run = (): Promise<boolean> =>
      notifyOutcome(edit({ id, status: 'active' }), t('users.enable.done', { name }));
    return [{ label: t('users.enable.action'), icon: TickCircle, run }];
  }
  const words = t('users.disable', { returnObjects: true, name });
  const disable: Action = {
    label: words.action,
    icon: Slash,
    run: () => confirmAndRun(words, () => edit({ id, status: 'disabled' }), { destructive: true }),
  };
  if (status === 'active') return [disable];
  return invitation === 'revoked' ? [resend, disable] : [resend, revoke, disable];
}

export function useUserActions(user: AdminUser): Action[] {
  return [...useAccessActions(user), useDeletionAction(user.id, user.displayName)];
}
