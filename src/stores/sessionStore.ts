import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';
import { persist } from 'zustand/middleware';
import type { ApiClient } from '../services/api/apiClient';
import { getErrorCode, type ApiErrorCode } from '../services/api/ApiError';
import type { TokenStorage } from '../services/api/tokenStorage';
import type { Session, StaffUser } from '../services/api/types';
import type { StorageAdapter } from '../services/device/storage';
import { createPersistOptions } from './persistOptions';

export type SignInResult = 'signedIn' | 'wrongPassword' | 'noStaffAccess' | 'throttled' | 'unreachable' | 'unavailable';

export interface SessionState {
  user: StaffUser | null;
  /** Hides the staff tabs and keeps the session. */
  isPublicView: boolean;
  /** True from the server's rejection of the session until the next sign-in. */
  hasExpired: boolean;
  signIn(username: string, password: string): Promise<SignInResult>;
  /** Ends the session on the phone, and on the server when it is reachable. */
  signOut(): Promise<void>;
  /** Ends the session on the phone and removes all staff data. */
  clearSession(): Promise<void>;
  expireSession(): void;
  setPublicView(isPublicView: boolean): void;
  /** Has no effect without a session. */
  updateUser(changes: Partial<StaffUser>): void;
}

interface SessionStoreOptions {
  storage: StorageAdapter;
  tokenStorage: TokenStorage;
  apiClient: Pick<ApiClient, 'createSession' | 'revokeSession'>;
  removeStaffData(): Promise<void>;
}

const SIGN_IN_FAILURES: Partial<Record<ApiErrorCode, SignInResult>> = {
  invalid_credentials: 'wrongPassword',
  unauthorized: 'wrongPassword',
  invalid_request: 'wrongPassword',
  no_staff_access: 'noStaffAccess',
  throttled: 'throttled',
  timeout: 'unreachable',
  network: 'unreachable',
};

export async function loadSessionStore(options: SessionStoreOptions): Promise<StoreApi<SessionState>> {
  const { storage, tokenStorage, apiClient, removeStaffData } = options;

  const store = createStore<SessionState>()(
    persist(
      (set, get) => ({
        user: null,
        isPublicView: false,
        hasExpired: false,
        async signIn(username, password) {
          let session: Session;
          try {
            session = await apiClient.createSession({ username, password });
          } catch (error) {
            return SIGN_IN_FAILURES[getErrorCode(error)] ?? 'unavailable';
          }
          await removeStaffData();
          await tokenStorage.setTokens(session);
          set({ user: session.user, isPublicView: false, hasExpired: false });
          return 'signedIn';
        },
        async signOut() {
          const tokens = tokenStorage.getTokens();
          if (tokens) apiClient.revokeSession(tokens.refreshToken).catch(() => undefined);
          await get().clearSession();
        },
        async clearSession() {
          set({ user: null, isPublicView: false });
          await Promise.all([tokenStorage.setTokens(null), removeStaffData()]);
        },
        expireSession() {
          void get().clearSession();
          set({ hasExpired: true });
        },
        setPublicView: (isPublicView) => set({ isPublicView }),
        updateUser(changes) {
          const { user } = get();
          if (user) set({ user: replaceEqualDeep(user, { ...user, ...changes }) });
        },
      }),
      createPersistOptions(storage, 'session', ({ user, isPublicView }: SessionState) => ({ user, isPublicView })),
    ),
  );

  const [tokens] = await Promise.all([tokenStorage.loadTokens(), store.persist.rehydrate()]);
  // A session needs both parts. After a reinstall iOS still has the tokens, but the stored user is gone.
  if (!tokens || !store.getState().user) await store.getState().clearSession();
  return store;
}
