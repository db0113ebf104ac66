import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Touchable, Typography, type IconName } from '../components/ui';
import { useAlertCount } from '../hooks/staff/useAlerts';
import type { TabParamList } from '../lib/routes';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../theme';

type TabName = keyof TabParamList;

// Five labels share 320 pt, so they scale less than other text. Both platforms limit their own tab bars likewise.
const MAX_LABEL_SCALE = 1.2;
const MAX_BADGE_COUNT = 99;

const TAB_DISPLAYS: Record<TabName, { labelKey: ParseKeys; icon: IconName; selectedIcon: IconName }> = {
  PublicHome: { labelKey: 'common.tabs.home', icon: 'home-outline', selectedIcon: 'home' },
  LayerMap: { labelKey: 'common.tabs.map', icon: 'map-outline', selectedIcon: 'map' },
  NearMe: { labelKey: 'common.tabs.nearMe', icon: 'navigate-outline', selectedIcon: 'navigate' },
  Search: { labelKey: 'common.tabs.search', icon: 'search-outline', selectedIcon: 'search' },
  StaffHome: { labelKey: 'common.tabs.home', icon: 'home-outline', selectedIcon: 'home' },
  Systems: { labelKey: 'common.tabs.systems', icon: 'grid-outline', selectedIcon: 'grid' },
  CameraWall: { labelKey: 'common.tabs.cameras', icon: 'videocam-outline', selectedIcon: 'videocam' },
  InstallationMap: { labelKey: 'common.tabs.map', icon: 'map-outline', selectedIcon: 'map' },
  Alerts: { labelKey: 'common.tabs.alerts', icon: 'notifications-outline', selectedIcon: 'notifications' },
};

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  badgeCount: number;
  onPress(): void;
}

function TabButton({ name, isSelected, badgeCount, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { labelKey, icon, selectedIcon } = TAB_DISPLAYS[name];
  const label = t(labelKey);
  const color = isSelected ? 'accent' : 'textSecondary';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon name={isSelected ? selectedIcon : icon} size={24} color={colors[color]} />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <Typography variant="captionStrong" color="onVideo" maxFontSizeMultiplier={1} numberOfLines={1}>
              {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
            </Typography>
          </View>
        )}
      </View>
      <Typography
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

/** Replaces the default tab bar, whose fixed line height clips Thai vowel and tone marks. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const alertCount = useAlertCount();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as TabName}
          isSelected={index === state.index}
          badgeCount={route.name === 'Alerts' ? alertCount : 0}
          onPress={() => {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (index !== state.index) navigation.navigate(route.name, route.params);
          }}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.border },
  tab: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', paddingTop: spacing.sm, paddingBottom: spacing.xs },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    left: spacing.lg,
    minWidth: 18,
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.live,
  },
}));
