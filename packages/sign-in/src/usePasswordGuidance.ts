import type { ApiClient } from '@tenon/api-client';
import { isLongEnough, passwordVerdictSchema } from '@tenon/domain';
import { useEffect, useState } from 'react';

const pauseMs = 300;

export interface Advice {
  rule: 'long' | 'uncommon' | 'common';
  state: 'open' | 'met' | 'broken';
}

/** Judges a new password as it is typed. The server holds the list of common ones, so no app has to load it. */
export function usePasswordGuidance(api: ApiClient, email: string, password: string): Advice[] {
  const [verdict, setVerdict] = useState<{ password: string; common: boolean }>();
  const long = isLongEnough(password);

  useEffect(() => {
    if (!long) return;
    const typing = new AbortController();
    const request = {
      method: 'POST',
      url: '/auth/check-password',
      data: { email, password },
      signal: typing.signal,
    };
    const pause = setTimeout(() => {
      // With no answer the rule stays open. Saving checks it again.
      api.callAnonymously(request, passwordVerdictSchema).then(
        ({ common }) => setVerdict({ password, common }),
        () => undefined,
      );
    }, pauseMs);
    return () => {
      clearTimeout(pause);
      typing.abort();
    };
  }, [api, email, password, long]);

  const judged = verdict?.password === password;
  return [
    { rule: 'long', state: long ? 'met' : 'open' },
    judged && verdict.common
      ? { rule: 'common', state: 'broken' }
      : { rule: 'uncommon', state: judged ? 'met' : 'open' },
  ];
}
