import { signedInSchema } from '@tenon/domain';
import { refuseWrongPlace, useSignInFlow, type SignInFlow, type Step } from '@tenon/sign-in';
import { openURL } from 'expo-linking';
import { useState } from 'react';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDevice, useEngine } from '../../hooks/useServices';
import { useFirstRun } from '../../shell/firstRun';
import { useCodeLink } from './useCodeLink';

export function useConsoleUrl(): string {
  return `${useDevice().apiUrl}/console/`;
}

export function usePhoneSignIn(): SignInFlow {
  const engine = useEngine();
  const { api } = engine;
  const { isFirstRun, setFirstRun } = useFirstRun();
  const consoleUrl = useConsoleUrl();
  const reason = useAppSelector(({ session }) => (session.status === 'signedOut' ? session.reason : null));
  const firstStep = isFirstRun && !reason ? 'invitation' : 'signIn';
  const [step, showStep] = useState<Step>(firstStep);

  const flow = useSignInFlow({
    api,
    onPhone: true,
    step,
    showStep,
    reason,
    goElsewhere: () => void openURL(consoleUrl),
    async enter(route, data) {
      const signedIn = await api.callAnonymously(
        { method: 'POST', url: `/auth/${route}`, data },
        signedInSchema,
      );
      const { user, refreshToken } = signedIn;
      // These routes let admins in too, for their scripts.
      if (user.role === 'admin')
        await api.callAnonymously({ method: 'POST', url: '/auth/logout', data: { refreshToken } });
      refuseWrongPlace(user.role, true);
      if (route === 'redeem') setFirstRun(true);
      await engine.signIn(signedIn);
    },
  });
  useCodeLink(flow);
  useAndroidBack(step !== firstStep || !!flow.holder, () => flow.goTo(flow.holder ? step : firstStep));
  return flow;
}
