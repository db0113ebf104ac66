import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Typography } from '../../components/ui';
import { formatNumber } from '../../lib/format';
import { createThemedStyles, radii, spacing } from '../../theme';
import type { ZoomControls } from './useZoom';
import { MAX_SCALE } from './zoom';

interface ViewerControlsProps {
  index: number;
  cameraCount: number;
  onSelectIndex: (index: number) => void;
  zoom: ZoomControls;
  isVertical: boolean;
}

/** The zoom buttons, and previous and next. Both ends of the list wrap around. */
export function ViewerControls(props: ViewerControlsProps): ReactElement {
  const { index, cameraCount, onSelectIndex, zoom, isVertical } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.controls, !isVertical && styles.row]}>
      <View style={[styles.stepper, isVertical ? styles.reversedColumn : styles.row]}>
        <IconButton
          icon="remove"
          label={t('cameras.viewer.zoomOut')}
          isDisabled={zoom.scale <= 1}
          onPress={zoom.zoomOut}
        />
        <StepperValue text={`${formatNumber(zoom.scale, 1)}×`} />
        <IconButton
          icon="add"
          label={t('cameras.viewer.zoomIn')}
          isDisabled={zoom.scale >= MAX_SCALE}
          onPress={zoom.zoomIn}
        />
      </View>
      {cameraCount > 1 && (
        <View style={[styles.stepper, !isVertical && styles.row]}>
          <IconButton
            icon={isVertical ? 'chevron-up' : 'chevron-back'}
            label={t('cameras.viewer.previous')}
            onPress={() => onSelectIndex((index + cameraCount - 1) % cameraCount)}
          />
          <StepperValue text={`${index + 1}/${cameraCount}`} />
          <IconButton
            icon={isVertical ? 'chevron-down' : 'chevron-forward'}
            label={t('cameras.viewer.next')}
            onPress={() => onSelectIndex((index + 1) % cameraCount)}
          />
        </View>
      )}
    </View>
  );
}

function StepperValue({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  return (
    <Typography variant="captionStrong" align="center" maxFontSizeMultiplier={1.2} style={styles.value}>
      {text}
    </Typography>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  controls: { flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.sm },
  row: { flexDirection: 'row' },
  reversedColumn: { flexDirection: 'column-reverse' },
  stepper: { alignItems: 'center', borderRadius: radii.header, backgroundColor: colors.input },
  value: { minWidth: 32 },
}));
