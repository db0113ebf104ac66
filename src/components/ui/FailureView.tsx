import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FailureCause } from '../../hooks/useResource';
import { Button } from './Button';
import { EmptyStateView } from './EmptyStateView';
import { FAILURE_DISPLAYS } from './failureDisplays';
import { useAnnouncement } from './useAnnouncement';
import { usePendingAction } from './usePendingAction';

interface FailureViewProps {
  cause: FailureCause;
  onRetry?: () => Promise<unknown> | void;
}

export function FailureView({ cause, onRetry }: FailureViewProps): ReactElement {
  const { t } = useTranslation();
  const [isRetrying, startRetry] = usePendingAction(onRetry);
  const { icon, titleKey, hintKey } = FAILURE_DISPLAYS[cause];
  useAnnouncement(t(titleKey));
  return (
    <EmptyStateView icon={icon} title={t(titleKey)} message={t(hintKey)}>
      {onRetry && cause !== 'outsideArea' && (
        <Button icon="refresh" label={t('common.retry')} isLoading={isRetrying} onPress={startRetry} />
      )}
    </EmptyStateView>
  );
}
