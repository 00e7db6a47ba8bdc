import type { AxiosAdapter } from 'axios';
import { createStore } from 'zustand';

import { configureApiClient } from '@/api/apiClient';
import type { CurrentUser } from '@/api/types';
import type { DeviceAdapters } from '@/device/deviceAdapters';
import { clearAccountStorage } from '@/services/accountStorage';
import { createSession, type Credentials, revokeSession } from '@/services/session.service';
import {
  deleteStoredSession,
  readStoredServerUrl,
  readStoredSession,
  type Session,
  writeStoredServerUrl,
  writeStoredSession,
  writeStoredUser,
} from '@/services/sessionStorage';
import { logFailure } from '@/utils/logFailure';

import { closeAccountStores, openAccountStores } from './accountStore';

export interface SessionState {
  isRestored: boolean;
  /** Empty when the build has no default and the user has not entered an address. */
  serverUrl: string;
  session: Session | null;
  /** Why the last session ended, unless the user signed out. */
  endReason: 'expired' | 'accountDeleted' | null;
}

export interface SessionManagerOptions {
  deviceAdapters: DeviceAdapters;
  /** Used until the user chooses a server. May be empty. */
  defaultServerUrl: string;
  /** Defaults to the network. */
  httpAdapter?: AxiosAdapter;
}

/** Owns the session, and keeps the API client and the device's storage in step with it. */
export class SessionManager {
  readonly store = createStore<SessionState>(() => ({
    isRestored: false,
    serverUrl: '',
    session: null,
    endReason: null,
  }));

  private readonly options: SessionManagerOptions;
  private pendingCleanup: Promise<unknown> = Promise.resolve();

  constructor(options: SessionManagerOptions) {
    this.options = options;
  }

  restoreSession = async (): Promise<void> => {
    const { deviceAdapters, defaultServerUrl } = this.options;
    const [session, storedServerUrl] = await Promise.all([
      readStoredSession(deviceAdapters.tokenStorage).catch(logFailure('Reading the session')),
      readStoredServerUrl().catch(logFailure('Reading the server address')),
    ]);
    if (session) {
      await openAccountStores(session.user.id);
    }
    this.setState({
      isRestored: true,
      session: session ?? null,
      serverUrl: session?.serverUrl ?? storedServerUrl ?? defaultServerUrl,
    });
  };

  /** Only while signed out: a token is never sent to a server other than its issuer. */
  setServerUrl = (serverUrl: string): void => {
    if (this.store.getState().session === null) {
      this.setState({ serverUrl });
      writeStoredServerUrl(serverUrl).catch(logFailure('Storing the server address'));
    }
  };

  signIn = async (credentials: Credentials): Promise<void> => {
    const { serverUrl } = this.store.getState();
    const { token, user } = await createSession(credentials);
    const session = { serverUrl, token, user };
    await this.pendingCleanup;
    await writeStoredSession(this.options.deviceAdapters.tokenStorage, session);
    await openAccountStores(user.id);
    this.setState({ session, serverUrl, endReason: null });
  };

  /** Does not wait for the server, so it also works offline. */
  signOut = (): void => {
    revokeSession().catch(logFailure('Revoking the session'));
    this.closeSession(null);
  };

  /** Signs out locally after the server has ended the session. */
  expireSession = (): void => {
    this.closeSession('expired');
  };

  /** The session may have expired already, since the server ends it before it responds. */
  closeDeletedAccount = (): void => {
    this.closeSession('accountDeleted');
    this.setState({ endReason: 'accountDeleted' });
  };

  updateUser = (user: CurrentUser): void => {
    const { session } = this.store.getState();
    // A response can arrive after its account has signed out, or has created its workspace.
    if (session?.user.id === user.id && (user.workspace || !session.user.workspace)) {
      const updatedSession = { ...session, user };
      this.setState({ session: updatedSession });
      writeStoredUser(updatedSession).catch(logFailure('Storing the user'));
    }
  };

  private closeSession(endReason: SessionState['endReason']): void {
    if (this.store.getState().session === null) {
      return;
    }
    this.setState({ session: null, endReason });
    closeAccountStores();

    const { tokenStorage, fileCache, notificationDisplay, backgroundTask } =
      this.options.deviceAdapters;
    const cleanupSteps = [
      deleteStoredSession(tokenStorage),
      clearAccountStorage(),
      fileCache.clearFiles(),
      backgroundTask.unregisterTask(),
      notificationDisplay.cancelAllNotifications(),
      notificationDisplay.setBadgeCount(0),
    ];
    this.pendingCleanup = Promise.all(
      cleanupSteps.map((step) => step.catch(logFailure('Deleting account data'))),
    );
  }

  private setState(changes: Partial<SessionState>): void {
    const { serverUrl, session } = { ...this.store.getState(), ...changes };
    configureApiClient({
      serverUrl,
      token: session?.token ?? null,
      onUnauthorized: this.expireSession,
      httpAdapter: this.options.httpAdapter,
    });
    this.store.setState(changes);
  }
}
