import type { TFunction } from 'i18next';

import type { Language } from '../i18n';

/** The inputs that pure display rules need besides their data. */
export interface DisplayContext {
  t: TFunction;
  language: Language;
  /** Server-corrected epoch milliseconds. */
  now: number;
}
