import type { SignInFlow } from '@tenon/sign-in';
import { clearInitialURL, parse, useLinkingURL } from 'expo-linking';
import { useEffect, useEffectEvent } from 'react';

/** Fills in the form from `tenon://invitation?email=…&code=…`, or `tenon://reset?…`. It sends nothing. */
export function useCodeLink({ fields, goTo }: SignInFlow): void {
  const url = useLinkingURL();

  const follow = useEffectEvent((link: string) => {
    const { hostname, queryParams } = parse(link);
    const { email, code } = queryParams ?? {};
    if (typeof email !== 'string' || typeof code !== 'string') return;
    fields.email.change(email);
    fields.code.change(code);
    goTo(hostname === 'reset' ? 'reset' : 'invitation');
    // Or the spent code would come back after signing out.
    clearInitialURL();
  });

  useEffect(() => {
    if (url) follow(url);
  }, [url]);
}
