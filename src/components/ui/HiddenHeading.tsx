import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Typography } from './Typography';

/** Names a screen that has no visible title, for screen readers. They skip text that has no size or no opacity. */
export function HiddenHeading({ title }: { title: string }): ReactElement {
  return (
    <Typography role="heading" style={styles.heading}>
      {title}
    </Typography>
  );
}

const styles = StyleSheet.create({ heading: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' } });
