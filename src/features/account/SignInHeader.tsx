import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ImageRequireSource } from 'react-native';

import { HeaderBlock, IconButton, Typography } from '../../components/ui';
import { spacing } from '../../theme';

const LOGO_IMAGE: ImageRequireSource = require('../../../assets/adaptive-icon.png');
/** The image has a transparent margin of about a quarter of its size on each side. */
const LOGO_SIZE = 160;

export function SignInHeader({ onBack }: { onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <HeaderBlock
      caption={t('common.appName')}
      action={<IconButton icon="close" color="onHeader" label={t('common.close')} onPress={onBack} />}
    >
      <View style={styles.content}>
        <Image source={LOGO_IMAGE} accessibilityLabel={t('common.appName')} style={styles.logo} />
        <Typography variant="headline" color="onHeader" role="heading" align="center">
          {t('account.signInTitle')}
        </Typography>
        <Typography variant="label" color="onHeaderSecondary" align="center">
          {t('account.signInHint')}
        </Typography>
      </View>
    </HeaderBlock>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.sm },
  logo: {
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    marginTop: -LOGO_SIZE / 3,
    marginBottom: -LOGO_SIZE / 4,
    pointerEvents: 'none',
  },
});
