import { useEffect, useState, type ReactElement } from 'react';
import { Animated } from 'react-native';
import FlashMessage, { hideMessage, showMessage, type MessageOptions } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, FLOATING_SHADOW, MIN_TOUCH_SIZE, radii, spacing, useTheme, type Tone } from '../../theme';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import { useAnnouncement } from './useAnnouncement';

const DEFAULT_DURATION_MS = 4000;
const ACTION_DURATION_MS = 7000;
const FADE_DURATION_MS = 150;
const TAB_BAR_CLEARANCE = 76;

interface ToastOptions {
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  durationMs?: number;
}

type ToastMessage = ToastOptions & MessageOptions;

/** Shows a toast above the tab bar, in place of any current one. */
export function showToast(options: ToastOptions): void {
  const defaultDurationMs = options.action ? ACTION_DURATION_MS : DEFAULT_DURATION_MS;
  const toast: ToastMessage = { ...options, duration: options.durationMs ?? defaultDurationMs };
  showMessage(toast);
}

export function ToastHost(): ReactElement {
  // The library's exit animation discards a message that is shown while it runs, so ToastView fades itself in.
  return <FlashMessage position="bottom" animated={false} MessageComponent={ToastView} />;
}

function ToastView({ message: { message, tone, action } }: { message: ToastMessage }): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const insets = useSafeAreaInsets();
  const [opacity] = useState(() => new Animated.Value(0));
  useAnnouncement(message);

  useEffect(() => {
    const animation = Animated.timing(opacity, { toValue: 1, duration: FADE_DURATION_MS, useNativeDriver: true });
    animation.start();
    return () => animation.stop();
  }, [opacity]);

  const tint = tone && { backgroundColor: tones[tone].background, borderColor: tones[tone].foreground };
  return (
    <Animated.View
      role="alert"
      style={[styles.toast, tint, { opacity, marginBottom: insets.bottom + TAB_BAR_CLEARANCE }]}
    >
      <Typography variant="label" color="onHeader" tone={tone} style={styles.message}>
        {message}
      </Typography>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hideMessage();
            action.onPress();
          }}
        >
          <Typography variant="labelStrong" color="onHeaderSecondary" tone={tone}>
            {action.label}
          </Typography>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    ...FLOATING_SHADOW,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.headerRaised,
    backgroundColor: colors.headerRaised,
  },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
}));
