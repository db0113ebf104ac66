import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  Button,
  FAILURE_DISPLAYS,
  Icon,
  SkeletonGroup,
  Touchable,
  Typography,
  useIsCompactLayout,
  usePendingAction,
} from '../../components/ui';
import { useDisplayContext } from '../../hooks/useDisplayContext';
import type { Resource } from '../../hooks/useResource';
import type { ProvinceOverview } from '../../services/api/types';
import type { Pin } from '../../stores/pinStore';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import { buildFloodHeadline } from './floodHeadline';
import type { Headline, HeadlineTarget } from './headline';
import { buildPinHeadline } from './pinHeadline';

const LONG_TITLE_LENGTH = 24;

interface HomeHeadlineProps {
  pins: readonly Pin[];
  overview: Resource<ProvinceOverview[]>;
}

export function HomeHeadline({ pins, overview }: HomeHeadlineProps): ReactElement {
  const styles = useStyles();
  const context = useDisplayContext();
  const [isRetrying, startRetry] = usePendingAction(overview.refresh);
  const { t } = context;

  const headline = buildPinHeadline(pins, context) ?? (overview.data && buildFloodHeadline(overview.data, context));
  if (headline) return <HeadlineLink headline={headline} />;

  if (overview.failure) {
    return (
      <View style={styles.row}>
        <View style={styles.text}>
          <HeadlineText title={t('home.headline.loadFailed')} detail={t(FAILURE_DISPLAYS[overview.failure].titleKey)} />
        </View>
        <Button
          variant="secondary"

          label={t('common.retry')}
          isLoading={isRetrying}
          onPress={startRetry}
        />
      </View>
    );
  }
  return (
    <SkeletonGroup>
      <View style={styles.titlePlaceholder} />
      <View style={styles.detailPlaceholder} />
    </SkeletonGroup>
  );
}

function HeadlineLink({ headline: { title, detail, target } }: { headline: Headline }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();

  function openTarget(destination: HeadlineTarget): void {
    switch (destination.kind) {
      case 'point':
        return navigation.navigate('PointDetail', { pointId: destination.pointId });
      case 'province':
        return navigation.navigate('Province', { provinceCode: destination.provinceCode });
      case 'floodList':
        return navigation.navigate('Tabs', { screen: 'LayerMap', params: { layer: 'flood', view: 'list' } });
    }
  }

  if (!target) return <HeadlineText title={title} detail={detail} />;
  return (
    <Touchable onPress={() => openTarget(target)} style={styles.row}>
      <View style={styles.text}>
        <HeadlineText title={title} detail={detail} />
      </View>
      <Icon name="chevron-forward" color={colors.onHeaderSecondary} />
    </Touchable>
  );
}

function HeadlineText({ title, detail }: Pick<Headline, 'title' | 'detail'>): ReactElement {
  const isCompact = useIsCompactLayout();
  return (
    <View>
      <Typography variant={isCompact || title.length > LONG_TITLE_LENGTH ? 'title' : 'headline'} color="onHeader">
        {title}
      </Typography>
      <Typography variant="label" color="onHeaderSecondary">
        {detail}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const placeholder = { borderRadius: radii.control, backgroundColor: colors.headerRaised };
  return {
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
    text: { flexGrow: 1, flexBasis: '65%' },
    titlePlaceholder: { ...placeholder, width: '80%', height: 28, marginVertical: spacing.sm },
    detailPlaceholder: { ...placeholder, width: '55%', height: 14, marginBottom: spacing.xs },
  };
});
