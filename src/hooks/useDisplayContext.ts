import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { DisplayContext } from '../lib/displayContext';
import { useLanguage } from './useLanguage';
import { useNow } from './useStores';

export function useDisplayContext(): DisplayContext {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  return useMemo(() => ({ t, language, now }), [t, language, now]);
}
