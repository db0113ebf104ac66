import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsMotionReduced } from '../../hooks/useIsMotionReduced';
import { createThemedStyles, radii, spacing } from '../../theme';
import { ICON_BUTTON_INSET, IconButton } from './IconButton';
import { Typography } from './Typography';

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  /** Called by the close button, a tap outside the sheet, and Android's Back. */
  onClose: () => void;
  children: ReactNode;
}

export function BottomSheet({ isVisible, title, onClose, children }: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useIsMotionReduced();
  return (
    <Modal
      visible={isVisible}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <View style={styles.overlay}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.xl }]}>
          <View style={styles.titleRow}>
            <Typography variant="heading" role="heading" style={styles.title}>
              {title}
            </Typography>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {children}
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    maxHeight: '85%',
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -ICON_BUTTON_INSET },
  title: { flex: 1 },
}));
