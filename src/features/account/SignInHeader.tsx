import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { HeaderBlock, IconButton, Typography } from '../../components/ui';
import { spacing, useTheme } from '../../theme';

const LOGO_SIZE = 64;

export function SignInHeader({ onBack }: { onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <HeaderBlock
      caption={t('common.appName')}
      action={<IconButton icon="close" color="onHeader" label={t('common.close')} onPress={onBack} />}
    >
      <View style={styles.content}>
        <KilometerStoneLogo />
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

function KilometerStoneLogo(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={LOGO_SIZE} height={LOGO_SIZE} viewBox="0 0 64 64" aria-hidden>
      <Path d="M15 52V23a17 17 0 0 1 34 0v29z" fill={colors.onHeader} />
      <Rect x={9} y={54} width={46} height={6} rx={2} fill={colors.onHeaderSecondary} />
      <Rect x={23} y={26} width={18} height={4} rx={2} fill={colors.header} />
      <Rect x={26} y={35} width={12} height={4} rx={2} fill={colors.header} />
    </Svg>
  );
}

const styles = StyleSheet.create({ content: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.sm } });
