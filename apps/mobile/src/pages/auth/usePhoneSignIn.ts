import { signedInSchema } from '@tenon/domain';
import { refuseWrongPlace, useSignInFlow, type SignInFlow, type Step } from '@tenon/sign-in';
import { openURL } from 'expo-linking';
import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDevice, useEngine } from '../../hooks/useServices';
import { useCodeLink } from './useCodeLink';

const returningKey = 'hasSignedIn';

/** A fresh install asks for an invitation, and a phone that has been signed in for a password. */
export function useFirstStep(): Step | undefined {
  const { storage } = useDevice();
  const [step, setStep] = useState<Step>();
  useEffect(() => {
    storage.getItem(returningKey).then(
      (returning) => setStep(returning ? 'signIn' : 'invitation'),
      () => setStep('signIn'),
    );
  }, [storage]);
  return step;
}

export function useConsoleUrl(): string {
  return `${useDevice().apiUrl}/console/`;
}

export function usePhoneSignIn(firstStep: Step): SignInFlow {
  const engine = useEngine();
  const { api } = engine;
  const { storage } = useDevice();
  const consoleUrl = useConsoleUrl();
  const reason = useAppSelector(({ session }) => (session.status === 'signedOut' ? session.reason : null));
  const [step, showStep] = useState(reason ? 'signIn' : firstStep);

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
      await storage.setItem(returningKey, 'true');
      await engine.signIn(signedIn);
    },
  });
  useCodeLink(flow);

  // The steps share a screen, so Android's Back would otherwise leave the app.
  useEffect(() => {
    if (Platform.OS !== 'android' || (step === firstStep && !flow.holder)) return;
    return BackHandler.addEventListener('hardwareBackPress', () => {
      flow.goTo(flow.holder ? step : firstStep);
      return true;
    }).remove;
  }, [flow, step, firstStep]);

  return flow;
}
