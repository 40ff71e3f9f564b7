import type { SignInFlow } from '@tenon/sign-in';
import { clearInitialURL, useLinkingURL } from 'expo-linking';
import { useEffect, useEffectEvent } from 'react';

/** Fills in the form from `tenon://invitation?email=…&code=…`, or `tenon://reset?…`. It sends nothing. */
export function useCodeLink({ fields, goTo }: SignInFlow): void {
  const url = useLinkingURL();

  const follow = useEffectEvent((link: string) => {
    const query = new URLSearchParams(link.split('?')[1]);
    const email = query.get('email');
    const code = query.get('code');
    if (!email || !code) return;
    fields.email.change(email);
    fields.code.change(code);
    goTo(link.startsWith('tenon://reset') ? 'reset' : 'invitation');
    // Or the spent code would come back after signing out.
    clearInitialURL();
  });

  useEffect(() => {
    if (url) follow(url);
  }, [url]);
}
