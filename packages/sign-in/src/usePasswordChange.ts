import { failureCodeOf, type ApiClient } from '@tenon/api-client';
import type { PasswordChange } from '@tenon/domain';
import { useState } from 'react';
import { problemOf, type Problem } from './problems';
import { useFields, type Fields } from './useFields';

interface PasswordChangeForm {
  fields: Fields;
  busy: boolean;
  problem?: Problem;
  submit(): void;
}

export function usePasswordChange(api: ApiClient, onChanged: () => void): PasswordChangeForm {
  const fields = useFields();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<Problem>();

  function explain(error: unknown): void {
    const code = failureCodeOf(error);
    if (code === 'invalid_credentials') fields.mark('password', 'wrongPassword');
    else if (code === 'weak_password') fields.mark('newPassword', 'commonPassword');
    else setProblem(problemOf('passwordChange', error));
  }

  function submit(): void {
    if (busy || !fields.check('password', 'newPassword')) return;
    const data: PasswordChange = {
      currentPassword: fields.values.password,
      password: fields.values.newPassword,
    };
    setBusy(true);
    setProblem(undefined);
    api
      .call({ method: 'POST', url: '/auth/change-password', data })
      .then(onChanged, explain)
      .finally(() => setBusy(false));
  }

  return { fields, busy, problem, submit };
}
