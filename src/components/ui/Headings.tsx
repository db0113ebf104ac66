import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Typography } from './Typography';

interface HeadingProps {
  title: string;
  detail?: string;
}

function HeadingRow({ title, detail }: HeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      <Typography variant="heading" role="heading" style={styles.text}>
        {title}
      </Typography>
      {detail ? (
        <Typography variant="label" color="textSecondary" style={styles.text}>
          {detail}
        </Typography>
      ) : null}
    </View>
  );
}

/** The heading above a card or a list. */
export function SectionHeading(props: HeadingProps): ReactElement {
  return (
    <View style={styles.section}>
      <HeadingRow {...props} />
    </View>
  );
}

/** The heading inside a card. */
export function CardHeading(props: HeadingProps): ReactElement {
  return (
    <View style={styles.card}>
      <HeadingRow {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { flexShrink: 1 },
  section: { paddingTop: spacing.xs },
  card: { paddingBottom: spacing.sm },
});
