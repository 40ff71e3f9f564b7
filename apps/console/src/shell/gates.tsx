import { Center } from '@mantine/core';
import type { ReactNode } from 'react';
import { Navigate, Outlet, useLocation, type To } from 'react-router';
import { ErrorState } from '../components/states';
import { useSession } from '../redux/session';
import { resumeSession } from '../redux/signIn';
import { Shell } from './Shell';

/** Sends a visitor to sign in, remembering the address that they asked for. */
export function SignedInGate(): ReactNode {
  const session = useSession();
  const { pathname, search } = useLocation();
  switch (session.status) {
    case 'unreachable':
      return (
        <Center component="main" mih="100dvh">
          <ErrorState error={session} onRetry={resumeSession} />
        </Center>
      );
    case 'signedOut':
      return <Navigate to="/sign-in" state={session.left ? null : { from: { pathname, search } }} replace />;
    case 'signedIn':
    case 'lapsed':
      return <Shell user={session.user} lapsed={session.status === 'lapsed'} />;
  }
}

export function SignedOutGate(): ReactNode {
  const session = useSession();
  const state = useLocation().state as { from?: To } | null;
  return 'user' in session ? <Navigate to={state?.from ?? '/'} replace /> : <Outlet />;
}
