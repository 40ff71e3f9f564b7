import { userSchema } from '@tenon/domain';
import { useEffect, type ReactNode } from 'react';
import { useAppSelector } from '../hooks/useAppSelector';
import { useAccount, useEngine } from '../hooks/useServices';

/** Tells the server, which writes the e-mails, of a newly chosen language. A failure waits for the next sync. */
export function LanguageSender(): ReactNode {
  const { api } = useEngine();
  const { notes } = useAccount();
  const language = useAppSelector((state) => state.notes.unsentLanguage);
  const lastSyncAt = useAppSelector((state) => state.notes.lastSyncAt);

  useEffect(() => {
    async function send(): Promise<void> {
      await api.call({ method: 'PATCH', url: '/me', data: { language } }, userSchema);
      if (notes.get('unsentLanguage') === language) await notes.set('unsentLanguage', null);
    }
    if (language) send().catch(() => undefined);
  }, [api, notes, language, lastSyncAt]);

  return null;
}
