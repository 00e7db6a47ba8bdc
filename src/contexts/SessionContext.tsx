import { createContext, type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { CurrentUser } from '@/api/types';
import type { Session } from '@/services/sessionStorage';

import { SessionManager, type SessionManagerOptions, type SessionState } from './sessionManager';
import { useRequiredContext } from './useRequiredContext';

type SessionActions = Pick<
  SessionManager,
  'signIn' | 'signOut' | 'expireSession' | 'closeDeletedAccount' | 'setServerUrl' | 'updateUser'
>;

const SessionStateContext = createContext<SessionState | null>(null);
const SessionActionsContext = createContext<SessionActions | null>(null);

interface SessionProviderProps extends SessionManagerOptions {
  children: ReactNode;
}

/** Renders its children once the stored session, if any, has been read. */
export function SessionProvider({ children, ...options }: SessionProviderProps): ReactNode {
  const [manager] = useState(() => new SessionManager(options));
  const state = useStore(manager.store);

  useEffect(() => {
    void manager.restoreSession();
  }, [manager]);

  if (!state.isRestored) {
    return null;
  }
  return (
    <SessionActionsContext value={manager}>
      <SessionStateContext value={state}>{children}</SessionStateContext>
    </SessionActionsContext>
  );
}

export function useSessionState(): SessionState {
  return useRequiredContext(SessionStateContext, 'SessionStateContext');
}

export function useSessionActions(): SessionActions {
  return useRequiredContext(SessionActionsContext, 'SessionActionsContext');
}

/** For components that are mounted only while signed in. */
export function useSession(): Session {
  const { session } = useSessionState();
  if (session === null) {
    throw new Error('useSession was called while signed out.');
  }
  return session;
}

export function useCurrentUser(): CurrentUser {
  return useSession().user;
}
