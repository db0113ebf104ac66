import type { SecureStorageAdapter } from '../device/secureStorage';
import { readJsonItem } from '../device/storage';

const TOKENS_KEY = 'tokens';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

/** The session's tokens in memory, backed by secure storage. */
export interface TokenStorage {
  getTokens(): Tokens | null;
  /** Takes effect in memory at once. When the write fails, the session lasts until the app exits. */
  setTokens(tokens: Tokens | null): Promise<void>;
  loadTokens(): Promise<Tokens | null>;
}

export function createTokenStorage(secureStorage: SecureStorageAdapter): TokenStorage {
  let currentTokens: Tokens | null = null;
  let lastWrite: Promise<void> = Promise.resolve();

  const writeTokens = (): Promise<void> =>
    currentTokens
      ? secureStorage.setItem(TOKENS_KEY, JSON.stringify(currentTokens))
      : secureStorage.removeItem(TOKENS_KEY);

  return {
    getTokens: () => currentTokens,
    setTokens(tokens) {
      currentTokens = tokens && { accessToken: tokens.accessToken, refreshToken: tokens.refreshToken };
      // Writes run in sequence, so that a slow write cannot overwrite a later removal.
      lastWrite = lastWrite.then(writeTokens).catch(() => undefined);
      return lastWrite;
    },
    async loadTokens() {
      currentTokens = await readJsonItem<Tokens>(secureStorage, TOKENS_KEY);
      return currentTokens;
    },
  };
}
