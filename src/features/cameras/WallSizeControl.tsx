import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../../components/ui';
import { usePreferenceStore } from '../../hooks/useStores';
import type { PreferenceState } from '../../stores/preferenceStore';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';

export type WallSize = PreferenceState['cameraWallSize'];

const OPTIONS: { value: WallSize; label: string }[] = [
  { value: 4, label: '4' },
  { value: 9, label: '9' },
];

export function WallSizeControl(): ReactElement {
  const { t } = useTranslation();
  const wallSize = usePreferenceStore((state) => state.cameraWallSize);
  const setPreferences = usePreferenceStore((state) => state.setPreferences);
  return (
    <View style={styles.control}>
      <SegmentedControl
        label={t('cameras.wall.size')}
        options={OPTIONS}
        value={wallSize}
        onChange={(cameraWallSize) => setPreferences({ cameraWallSize })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { width: OPTIONS.length * MIN_TOUCH_SIZE, marginHorizontal: spacing.md },
});
