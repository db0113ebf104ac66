import type { ReactElement, ReactNode } from 'react';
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

interface StepperProps {
  value: string;
  isVertical: boolean;
  decrement: ReactNode;
  increment: ReactNode;
}

function Stepper({ value, isVertical, decrement, increment }: StepperProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.stepper, !isVertical && styles.row]}>
      {decrement}
      <Typography
        variant="captionStrong"
        align="center"
        aria-live="polite"
        maxFontSizeMultiplier={1.2}
        style={styles.value}
      >
        {value}
      </Typography>
      {increment}
    </View>
  );
}

/** The zoom buttons, and previous and next. Both ends of the list wrap around. */
export function ViewerControls({
  index,
  cameraCount,
  onSelectIndex,
  zoom,
  isVertical,
}: ViewerControlsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.controls, !isVertical && styles.row]}>
      <Stepper
        value={`${formatNumber(zoom.scale, 1)}×`}
        isVertical={isVertical}
        decrement={
          <IconButton
            icon="remove"
            label={t('cameras.viewer.zoomOut')}
            isDisabled={zoom.scale <= 1}
            onPress={zoom.zoomOut}
          />
        }
        increment={
          <IconButton
            icon="add"
            label={t('cameras.viewer.zoomIn')}
            isDisabled={zoom.scale >= MAX_SCALE}
            onPress={zoom.zoomIn}
          />
        }
      />
      {cameraCount > 1 && (
        <Stepper
          value={`${index + 1}/${cameraCount}`}
          isVertical={isVertical}
          decrement={
            <IconButton
              icon={isVertical ? 'chevron-up' : 'chevron-back'}
              label={t('cameras.viewer.previous')}
              onPress={() => onSelectIndex((index + cameraCount - 1) % cameraCount)}
            />
          }
          increment={
            <IconButton
              icon={isVertical ? 'chevron-down' : 'chevron-forward'}
              label={t('cameras.viewer.next')}
              onPress={() => onSelectIndex((index + 1) % cameraCount)}
            />
          }
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  controls: { flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.sm },
  row: { flexDirection: 'row' },
  stepper: { alignItems: 'center', borderRadius: radii.header, backgroundColor: colors.input },
  value: { minWidth: 32 },
}));
