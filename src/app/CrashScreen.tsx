import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button, EmptyStateView } from '../components/ui';
import { createThemedStyles, spacing } from '../theme';

/** Replaces the navigator after a render error, so it uses no navigation hook. */
export function CrashScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyStateView icon="construct-outline" title={t('common.crash.title')} message={t('common.crash.message')}>
          <Button icon="refresh" label={t('common.crash.restart')} onPress={onRestart} />
        </EmptyStateView>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.gutter },
}));
