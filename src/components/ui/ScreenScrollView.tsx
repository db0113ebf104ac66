import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MARKER_COLORS, spacing, useTheme } from '../../theme';
import { usePendingAction } from './usePendingAction';

type RefreshHandler = () => Promise<unknown>;

type ScrollProps = Pick<
  ScrollViewProps,
  'automaticallyAdjustKeyboardInsets' | 'contentContainerStyle' | 'keyboardShouldPersistTaps' | 'refreshControl'
>;

/** The props of a screen's scrolling body: gutter, bottom inset, keyboard and pull to refresh. */
export function useScrollProps(onRefresh?: RefreshHandler): ScrollProps {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // A tab bar covers the bottom inset itself.
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const [isRefreshing, startRefresh] = usePendingAction(onRefresh);

  return {
    automaticallyAdjustKeyboardInsets: true,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      flexGrow: 1,
      paddingHorizontal: spacing.gutter,
      paddingBottom: spacing.xxl + (isInsideTabs ? 0 : insets.bottom),
      backgroundColor: colors.page,
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={startRefresh}
        // iOS draws the spinner on the page or on the header block; this grey shows on both.
        tintColor={MARKER_COLORS.unknown}
        colors={[colors.accent]}
        progressBackgroundColor={colors.card}
      />
    ),
  };
}

interface ScreenScrollViewProps {
  onRefresh?: RefreshHandler;
  children: ReactNode;
}

export function ScreenScrollView({ onRefresh, children }: ScreenScrollViewProps): ReactElement {
  const scrollProps = useScrollProps(onRefresh);
  return (
    <ScrollView
      {...scrollProps}
      // Lets a hardware keyboard scroll a page that has no controls.
      tabIndex={0}
      contentContainerStyle={[scrollProps.contentContainerStyle, styles.content]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
