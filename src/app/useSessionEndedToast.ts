import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { showToast } from '../components/ui';
import { useServices } from '../hooks/useServices';

const TOAST_DURATION_MS = 8000;

export function useSessionEndedToast(t: TFunction): void {
  const { sessionStore } = useServices();

  useEffect(
    () =>
      sessionStore.subscribe((state, previousState) => {
        if (!state.hasExpired || previousState.hasExpired) return;
        showToast({ message: t('common.sessionEnded'), tone: 'warning', durationMs: TOAST_DURATION_MS });
      }),
    [sessionStore, t],
  );
}
