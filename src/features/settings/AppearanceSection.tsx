import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CardContainer, SegmentedControl, Typography } from '../../components/ui';
import { usePreferenceStore } from '../../hooks/useStores';
import { spacing } from '../../theme';

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation();
  const language = usePreferenceStore((state) => state.language);
  const theme = usePreferenceStore((state) => state.theme);
  const setPreferences = usePreferenceStore((state) => state.setPreferences);
  const systemOption = { value: 'system', label: t('settings.followPhone') } as const;
  return (
    <CardContainer style={styles.card}>
      <Typography variant="bodyStrong" role="heading">
        {t('settings.language')}
      </Typography>
      <SegmentedControl
        label={t('settings.language')}
        // Each language is named in itself, so a reader of only that language can find it.
        options={[systemOption, { value: 'th', label: 'ไทย' }, { value: 'en', label: 'English' }]}
        value={language}
        onChange={(value) => setPreferences({ language: value })}
      />
      <Typography variant="bodyStrong" role="heading" style={styles.secondHeading}>
        {t('settings.theme')}
      </Typography>
      <SegmentedControl
        label={t('settings.theme')}
        options={[
          systemOption,
          { value: 'light', label: t('settings.light') },
          { value: 'dark', label: t('settings.dark') },
        ]}
        value={theme}
        onChange={(value) => setPreferences({ theme: value })}
      />
    </CardContainer>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  secondHeading: { marginTop: spacing.sm },
});
