import { version } from '../../package.json';
import type { AppConfig } from '../lib/appConfig';

/** Reads the settings that the bundler inlined from the environment. */
export function readAppConfig(apiUrl: string | undefined = process.env.EXPO_PUBLIC_API_URL): AppConfig {
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set');
  return { apiUrl: apiUrl.replace(/\/+$/, ''), hotline: process.env.EXPO_PUBLIC_HOTLINE || null, version };
}
