import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import type { IconName } from './Icon';
import { ICON_BUTTON_INSET, IconButton } from './IconButton';
import { IconLabel } from './IconLabel';
import { Typography } from './Typography';
import { useIsCompactLayout } from './useIsCompactLayout';

/** The bar does not scroll, so its title grows less than body text does. */
const MAX_TITLE_SCALE = 1.4;
const LONG_TITLE_LENGTH = 24;

interface TitleBarProps {
  title: string;
  subtitle?: string;
  subtitleIcon?: IconName;
  onBack?: () => void;
  /** The actions at the end of the bar. */
  children?: ReactNode;
}

export function TitleBar({ title, subtitle, subtitleIcon, onBack, children }: TitleBarProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const isTitleSmall = title.length > LONG_TITLE_LENGTH || (isCompact && onBack !== undefined);
  return (
    <View style={styles.bar}>
      {onBack && (
        <View style={styles.back}>
          <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />
        </View>
      )}
      <View style={styles.text}>
        {title ? (
          <Typography
            variant={isTitleSmall ? 'heading' : 'title'}
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
          >
            {title}
          </Typography>
        ) : null}
        {subtitle ? <IconLabel icon={subtitleIcon} text={subtitle} /> : null}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 68,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  back: { marginLeft: -spacing.lg },
  text: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', marginRight: -ICON_BUTTON_INSET },
});
