import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Callout, ConnectivityBanner, IconLabel, useAnnouncement, type IconName } from '../../components/ui';
import { FAILURE_DISPLAYS } from '../../components/ui/failureDisplays';
import type { FailureCause, Resource } from '../../hooks/useResource';
import { createThemedStyles, FLOATING_SHADOW, radii, spacing } from '../../theme';

/** A hint covers the map, so it grows less than body text does. */
const MAX_HINT_SCALE = 1.4;

function MapHint({ icon, text }: { icon: IconName; text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View role="status" style={styles.hint}>
      <IconLabel icon={icon} text={text} maxFontSizeMultiplier={MAX_HINT_SCALE} />
    </View>
  );
}

function MapFailure({ cause, onRetry }: { cause: FailureCause; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const { icon, titleKey } = FAILURE_DISPLAYS[cause];
  useAnnouncement(t(titleKey));
  return (
    <Callout
      tone="warning"
      icon={icon}
      title={t(titleKey)}
      message={t('common.retry')}
      actionIcon="refresh"
      onPress={onRetry}
    />
  );
}

interface MapStatusOverlayProps {
  resource: Resource<unknown>;
  /** Shown once `resource` has data. */
  hint?: string;
}

/** The loading, failure and cached states of a map, which stays usable beneath them. */
export function MapStatusOverlay({ resource, hint }: MapStatusOverlayProps): ReactElement {
  const { t } = useTranslation();
  if (resource.data === undefined) {
    if (resource.failure === null) return <MapHint icon="hourglass-outline" text={t('map.loading')} />;
    return <MapFailure cause={resource.failure} onRetry={resource.refresh} />;
  }
  return (
    <>
      <ConnectivityBanner resource={resource} style={FLOATING_SHADOW} />
      {hint ? <MapHint icon="information-circle-outline" text={hint} /> : null}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hint: {
    ...FLOATING_SHADOW,
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
}));
