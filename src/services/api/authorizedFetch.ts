import type { FetchFunction } from '../device';
import { ApiError } from './ApiError';
import type { Tokens, TokenStorage } from './tokenStorage';
import type { Session, StaffUser } from './types';

export interface SessionListeners {
  onSessionRefreshed(user: StaffUser): void;
  /** The server rejected the refresh token. */
  onSessionExpired(): void;
}

interface AuthorizedFetchOptions extends SessionListeners {
  fetch: FetchFunction;
  tokenStorage: TokenStorage;
  requestRefresh(refreshToken: string): Promise<Session>;
}

function isRejection(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 401 || error.status === 403);
}

/** Returns a fetch for GET requests that adds the access token and, on a 401, refreshes it and retries once. */
export function createAuthorizedFetch(options: AuthorizedFetchOptions): FetchFunction {
  const { fetch, tokenStorage, requestRefresh, onSessionRefreshed, onSessionExpired } = options;
  // Concurrent 401s for one token pair share one refresh.
  const pendingRefreshes = new Map<Tokens, Promise<void>>();

  async function refreshTokens(expiredTokens: Tokens): Promise<void> {
    // False after a sign-out or another sign-in, which makes the response irrelevant.
    const isCurrent = (): boolean => tokenStorage.getTokens() === expiredTokens;
    try {
      const session = await requestRefresh(expiredTokens.refreshToken);
      if (!isCurrent()) return;
      const write = tokenStorage.setTokens(session);
      onSessionRefreshed(session.user);
      await write;
    } catch (error) {
      if (isRejection(error) && isCurrent()) onSessionExpired();
      throw error;
    } finally {
      pendingRefreshes.delete(expiredTokens);
    }
  }

  function requireTokens(): Tokens {
    const tokens = tokenStorage.getTokens();
    if (!tokens) throw new ApiError('unauthorized');
    return tokens;
  }

  function fetchWithToken(request: Request, { accessToken }: Tokens): Promise<Response> {
    const authorizedRequest = new Request(request);
    authorizedRequest.headers.set('Authorization', `Bearer ${accessToken}`);
    return fetch(authorizedRequest);
  }

  return async (request) => {
    const tokens = requireTokens();
    const response = await fetchWithToken(request, tokens);
    if (response.status !== 401) return response;

    if (tokenStorage.getTokens() === tokens && !pendingRefreshes.has(tokens)) {
      pendingRefreshes.set(tokens, refreshTokens(tokens));
    }
    await pendingRefreshes.get(tokens);
    return fetchWithToken(request, requireTokens());
  };
}
