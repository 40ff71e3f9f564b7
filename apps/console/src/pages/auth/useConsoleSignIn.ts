import { useSignInFlow, type SignInFlow, type Step } from '@tenon/sign-in';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocation, useMatches, useNavigate } from 'react-router';
import { client } from '../../api/client';
import { useSession } from '../../redux/session';
import { openSession } from '../../redux/signIn';
import { stepPaths } from './stepPaths';

export function useConsoleSignIn(): SignInFlow {
  const { i18n } = useTranslation();
  const session = useSession();
  const navigate = useNavigate();
  const { pathname, hash, state } = useLocation();

  const flow = useSignInFlow({
    api: client,
    onPhone: false,
    step: useMatches().at(-1)?.handle as Step,
    showStep: (step) => navigate(stepPaths[step], { state }),
    reason: session.status === 'signedOut' ? session.reason : null,
    enter: (route, data) => openSession(`/auth/console/${route}`, data),
    goElsewhere: () => window.location.assign(`/open/app?language=${i18n.language}`),
  });

  // An e-mail's link fills the form in, and then its code is taken out of the address.
  const followLink = useEffectEvent(() => {
    const link = new URLSearchParams(hash.slice(1));
    flow.fields.email.change(link.get('email') ?? '');
    flow.fields.code.change(link.get('code') ?? '');
    flow.goTo(flow.step);
    void navigate(pathname, { replace: true });
  });
  useEffect(() => {
    if (hash) followLink();
  }, [hash]);

  return flow;
}
