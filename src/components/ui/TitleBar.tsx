import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import type { IconName } from './Icon';
import { ICON_BUTTON_INSET, IconButton } from './IconButton';
import { IconLabel } from './IconLabel';
import { shortenName } from './shortenName';
import { Typography } from './Typography';
import { useIsCompactLayout } from './useIsCompactLayout';

/** The bar does not scroll, so its text grows less than body text does. */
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
      <View style={styles.titleRow}>
        {onBack && (
          <View style={styles.back}>
            <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />
          </View>
        )}
        <Typography
          variant={isTitleSmall ? 'heading' : 'title'}
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
          style={styles.title}
        >
          {shortenName(title)}
        </Typography>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
      {subtitle ? (
        <View style={[styles.subtitle, onBack && styles.indentedSubtitle]}>
          <IconLabel icon={subtitleIcon} text={subtitle} maxFontSizeMultiplier={MAX_TITLE_SCALE} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_SIZE },
  back: { marginLeft: -spacing.lg },
  // The margin keeps a second line clear of the subtitle.
  title: { flex: 1, marginVertical: 7 },
  actions: { flexDirection: 'row', alignItems: 'center', marginRight: -ICON_BUTTON_INSET },
  // The subtitle runs under the actions and overlaps their touch targets.
  subtitle: { marginTop: -spacing.sm, paddingBottom: spacing.xs, pointerEvents: 'none' },
  indentedSubtitle: { marginLeft: MIN_TOUCH_SIZE - spacing.lg, marginRight: -ICON_BUTTON_INSET },
});
