import { useState, type ReactNode } from 'react';
import { useEngine } from '../../hooks/useServices';
import { selectHasUnsentWork } from '../../redux/attention';
import { SignOutWarning } from './SignOutWarning';

/** Signs out at once when nothing would be lost, and otherwise warns in `dialog`, which the caller renders. */
export function useSignOut(): { signOut(): void; dialog: ReactNode } {
  const engine = useEngine();
  const [warning, setWarning] = useState(false);
  // The account closes on screen even if its storage fails.
  const leave = (): void => void engine.signOut().catch(() => undefined);
  const signOut = (): void => (selectHasUnsentWork(engine.store.getState()) ? setWarning(true) : leave());
  return {
    signOut,
    dialog: warning && <SignOutWarning onSynced={signOut} onLeave={leave} onStay={() => setWarning(false)} />,
  };
}
