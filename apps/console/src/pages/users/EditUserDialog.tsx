import { userInputSchema, type AdminUser, type UserInput } from '@tenon/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditUserMutation } from '../../api/users';
import { FormDialog } from '../../components/forms/FormDialog';
import { useEditor } from '../../components/forms/useEditor';
import { Notice } from '../../components/Notice';
import { notifyDone } from '../../components/notify';
import { UserFields } from './UserFields';

export function EditUserDialog({ user, onClose }: { user: AdminUser; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [edit] = useEditUserMutation();
  const { id, rev, displayName, email, role, language } = user;
  const values: UserInput = { displayName, email, role, language };
  const editor = useEditor({
    schema: userInputSchema,
    values,
    rev,
    save: (input, baseRev) => edit({ ...input, id, baseRev }).unwrap(),
    failures: { already_exists: t('users.addressTaken'), in_use: t('users.roleInUse') },
    onSaved() {
      notifyDone(t('common.saved'));
      onClose();
    },
  });
  return (
    <FormDialog title={t('users.editTitle', { name: displayName })} editor={editor} onClose={onClose}>
      <UserFields form={editor.form} />
      {editor.form.values.email.trim().toLowerCase() !== email && (
        <Notice tone="pending">{t('users.newAddress')}</Notice>
      )}
    </FormDialog>
  );
}
