import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const PHONE_WIDTH = 430;
const isDesktop = window.matchMedia('(pointer: fine)').matches;

/** The page's main landmark. On a desktop it is as wide as a large phone. */
export function PreviewFrame({ children }: PropsWithChildren): ReactElement {
  return (
    <View role="main" style={[styles.frame, isDesktop && styles.desktopFrame]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginHorizontal: 'auto', overflow: 'hidden' },
  desktopFrame: { maxWidth: PHONE_WIDTH, boxShadow: '0 0 0 100vmax #E3E8F2' },
});
