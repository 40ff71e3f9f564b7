import { userInputSchema, type AdminUser, type Role, type UserInput } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrganization } from '../../api/organization';
import { useInviteUserMutation } from '../../api/users';
import { FormDialog } from '../../components/forms/FormDialog';
import { useEditor } from '../../components/forms/useEditor';
import { notifyDone } from '../../components/notify';
import { UserFields } from './UserFields';

interface Props {
  /** Fixes the role, where the place that asks has already chosen it. */
  role?: Role;
  onInvited?(user: AdminUser): void;
  onClose(): void;
}

export function InviteDialog({ role, onInvited, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { language } = useOrganization();
  const [invite] = useInviteUserMutation();
  const values: UserInput = { displayName: '', email: '', role: role ?? 'apprentice', language };
  const editor = useEditor({
    schema: userInputSchema,
    values,
    save: (input) => invite(input).unwrap(),
    failures: { already_exists: t('users.addressTaken') },
    onSaved(user) {
      notifyDone(t('users.invited', { name: user.displayName }));
      onInvited?.(user);
      onClose();
    },
  });
  return (
    <FormDialog title={t('users.invite')} submitLabel={t('users.send')} editor={editor} onClose={onClose}>
      <UserFields form={editor.form} emailHint={t('users.inviteHint')} roleIsFixed={!!role} />
    </FormDialog>
  );
}
