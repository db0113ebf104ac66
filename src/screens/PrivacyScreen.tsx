import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  IconBadge,
  ListCard,
  ScreenContainer,
  ScreenScrollView,
  SectionHeading,
  TitleBar,
  Typography,
} from '../components/ui';
import { spacing } from '../theme';

const SECTIONS = [
  {
    headingKey: 'settings.privacy.privacyHeading',
    topics: [
      { name: 'location', icon: 'navigate' },
      { name: 'account', icon: 'eye-off' },
      { name: 'pins', icon: 'bookmark' },
      { name: 'map', icon: 'map' },
    ],
  },
  {
    headingKey: 'settings.privacy.sourcesHeading',
    topics: [
      { name: 'roads', icon: 'water' },
      { name: 'air', icon: 'leaf' },
      { name: 'age', icon: 'time' },
    ],
  },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenContainer>
      <TitleBar title={t('settings.privacy.title')} onBack={navigation.goBack} />
      <ScreenScrollView>
        {SECTIONS.map(({ headingKey, topics }) => (
          <Fragment key={headingKey}>
            <SectionHeading title={t(headingKey)} />
            <ListCard>
              {topics.map(({ name, icon }) => (
                <View key={name} accessible style={styles.topic}>
                  <IconBadge icon={icon} tone="accent" />
                  <View style={styles.text}>
                    <Typography variant="bodyStrong">{t(`settings.privacy.${name}.title`)}</Typography>
                    <Typography variant="label" color="textSecondary">
                      {t(`settings.privacy.${name}.body`)}
                    </Typography>
                  </View>
                </View>
              ))}
            </ListCard>
          </Fragment>
        ))}
      </ScreenScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  topic: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  text: { flex: 1 },
});
