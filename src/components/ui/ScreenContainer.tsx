import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, useTheme } from '../../theme';

interface ScreenContainerProps {
  /** Extends the header block's colour behind the status bar and the pull-to-refresh area. */
  hasHeaderBlock?: boolean;
  children?: ReactNode;
}

export function ScreenContainer({ hasHeaderBlock = false, children }: ScreenContainerProps): ReactElement {
  const styles = useStyles();
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  // Unfocused screens stay mounted, and the last mounted StatusBar wins.
  const isFocused = useIsFocused();
  const safeArea = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  // An edge-to-edge Android window is not resized for the keyboard. On iOS the scroll views adjust their insets.
  const avoidsKeyboard = isFocused && Platform.OS === 'android';

  return (
    <KeyboardAvoidingView enabled={avoidsKeyboard} behavior="padding" style={[styles.screen, safeArea]}>
      {isFocused && <StatusBar style={hasHeaderBlock || scheme === 'dark' ? 'light' : 'dark'} />}
      {hasHeaderBlock && <View style={styles.headerBackdrop} />}
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  headerBackdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: '40%',
    backgroundColor: colors.header,
  },
}));
