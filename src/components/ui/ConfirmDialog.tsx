import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Typography } from './Typography';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. */
export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onCancel}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Typography color="textSecondary" style={styles.message}>
          {message}
        </Typography>
        <Button variant="destructive" label={confirmLabel} onPress={onConfirm} />
        <Button variant="text" label={t('common.cancel')} onPress={onCancel} />
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  message: { marginBottom: spacing.md },
});
