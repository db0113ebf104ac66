import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ICON_BADGE_SIZE, Typography, useIsCompactLayout } from '../../components/ui';
import { formatKilometerPost } from '../../lib/format';
import type { Point } from '../../services/api/types';
import { createThemedStyles, spacing } from '../../theme';
import { PointIcon } from '../points/PointIcon';
import { PointRow } from '../points/PointRow';

/** Fits "123+456" at the largest scale that the label takes. */
const POST_WIDTH = 52;
const MAX_POST_SCALE = 1.1;
const LINE_WIDTH = 2;

interface TimelineRowProps {
  point: Point;
  isFirst: boolean;
  isLast: boolean;
  onPress: (pointId: string) => void;
}

/** A point on the line that stands for its road, with its kilometre post. */
export const TimelineRow = memo(function TimelineRow({
  point,
  isFirst,
  isLast,
  onPress,
}: TimelineRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const post = point.kilometer === null ? null : formatKilometerPost(point.kilometer);
  const iconCenter = spacing.lg + (isCompact ? POST_WIDTH / 2 : POST_WIDTH + ICON_BADGE_SIZE / 2);
  return (
    <View>
      <View
        style={[
          styles.line,
          { left: iconCenter - LINE_WIDTH / 2, top: isFirst ? '50%' : 0, bottom: isLast ? '50%' : 0 },
        ]}
      />
      <PointRow
        point={point}
        onPress={onPress}
        leading={
          <View style={isCompact ? styles.stackedLeading : styles.leading}>
            <Typography
              variant="caption"
              color="textSecondary"
              align={isCompact ? 'center' : 'left'}
              maxFontSizeMultiplier={MAX_POST_SCALE}
              accessibilityLabel={post === null ? undefined : t('common.kilometer', { post })}
              style={styles.post}
            >
              {post}
            </Typography>
            <PointIcon point={point} isRound />
          </View>
        }
      />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  line: { position: 'absolute', width: LINE_WIDTH, backgroundColor: colors.border },
  leading: { flexDirection: 'row', alignItems: 'center' },
  stackedLeading: { flexDirection: 'column-reverse', alignItems: 'center' },
  post: { width: POST_WIDTH, backgroundColor: colors.card, fontVariant: ['tabular-nums'] },
}));
