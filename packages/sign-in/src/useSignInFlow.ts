import { ApiError, failureCodeOf, type ApiClient, type SessionEnd } from '@tenon/api-client';
import {
  checkedCodeSchema,
  doneSchema,
  type CheckedCode,
  type Credentials,
  type Redemption,
  type Role,
} from '@tenon/domain';
import { useState } from 'react';
import { problemOf, type Problem, type Remedy, type Request } from './problems';
import { useFields, type FieldName, type Fields } from './useFields';

/** `invitation` and `reset` both ask for a code, take either kind, and then ask for a new password. */
export type Step = 'signIn' | 'forgot' | 'invitation' | 'reset';

interface Options {
  api: ApiClient;
  onPhone: boolean;
  step: Step;
  showStep(step: Step): void;
  /** Why the last sign-in ended, when it was not by choice. */
  reason?: SessionEnd | null;
  /** Calls the route and opens the app. */
  enter(route: 'login' | 'redeem' | 'reset', data: Credentials | Redemption): Promise<void>;
  /** Leads an admin to the console, or anyone else to the phone app. */
  goElsewhere(): void;
}

export interface SignInFlow {
  step: Step;
  /** Set once the code is known to be right, while a password is chosen. */
  holder?: CheckedCode;
  fields: Fields;
  busy: boolean;
  codeSent: boolean;
  problem?: Problem;
  submit(): void;
  applyRemedy(remedy: Remedy): void;
  goTo(step: Step): void;
}

export function refuseWrongPlace(role: Role, onPhone: boolean): void {
  if ((role === 'admin') === onPhone) throw new ApiError('forbidden', 'This account is for the other app.');
}

export function useSignInFlow({
  api,
  onPhone,
  step,
  showStep,
  reason,
  enter,
  goElsewhere,
}: Options): SignInFlow {
  const fields = useFields();
  const [checked, setChecked] = useState<{ step: Step; holder: CheckedCode }>();
  const [busy, setBusy] = useState(false);
  const [codeSent, setCodeSent] = useState(false);
  const [problem, setProblem] = useState<Problem | undefined>(reason ? { name: reason } : undefined);
  const { email, code, password, newPassword } = fields.values;
  const holder = checked?.step === step ? checked.holder : undefined;
  const codeStep = step === 'invitation' ? step : 'reset';

  function goTo(next: Step): void {
    fields.unmark();
    setChecked(undefined);
    setProblem(undefined);
    setCodeSent(false);
    if (next !== step) showStep(next);
  }

  async function send(request: Request, needs: FieldName[], work: () => Promise<void>): Promise<void> {
    if (busy || !fields.check(...needs)) return;
    setBusy(true);
    setProblem(undefined);
    setCodeSent(false);
    await work().catch((error: unknown) => {
      const failure = failureCodeOf(error);
      if (failure === 'weak_password') return fields.mark('newPassword', 'commonPassword');
      // The code may have lapsed while the password was being chosen.
      if (failure.startsWith('code_')) setChecked(undefined);
      setProblem({ ...problemOf(request, error, onPhone), request });
    });
    setBusy(false);
  }

  function askForCode(): Promise<void> {
    return send('newCode', ['email'], async () => {
      await api.callAnonymously({ method: 'POST', url: '/auth/new-code', data: { email } }, doneSchema);
      fields.code.change('');
      goTo(codeStep);
      setCodeSent(true);
    });
  }

  async function checkCode(): Promise<void> {
    const found = await api.callAnonymously(
      { method: 'POST', url: '/auth/check-code', data: { email, code } },
      checkedCodeSchema,
    );
    refuseWrongPlace(found.role, onPhone);
    setChecked({ step, holder: found });
  }

  function submit(): Promise<void> {
    if (step === 'forgot') return askForCode();
    if (step === 'signIn')
      return send('login', ['email', 'password'], () => enter('login', { email, password }));
    const request = step === 'reset' ? 'resetCode' : 'code';
    if (!holder) return send(request, ['email', 'code'], checkCode);
    const route = holder.purpose === 'reset' ? 'reset' : 'redeem';
    return send(request, ['newPassword'], () => enter(route, { email, code, password: newPassword }));
  }

  const remedies: Record<Remedy, () => void> = {
    retry: problem?.request === 'newCode' ? askForCode : submit,
    newCode: askForCode,
    enterCode: () => goTo(codeStep),
    signIn: () => goTo('signIn'),
    getApp: goElsewhere,
    openConsole: goElsewhere,
  };
  return {
    step,
    holder,
    fields,
    busy,
    codeSent,
    problem,
    submit,
    goTo,
    applyRemedy: (remedy) => remedies[remedy](),
  };
}
