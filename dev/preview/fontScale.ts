import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

const DEFAULT_BROWSER_FONT_SIZE = 16;

/** What `forwardRef` returns, which is how react-native-web declares Text and TextInput. */
interface TextComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  if (props.allowFontScaling === false || fontSize === undefined) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const scaledStyle = { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
  return { ...props, style: [props.style, scaledStyle] };
}

/**
 * Makes the browser's font size setting act as the phone's text size: 32 px is 200%. react-native-web always reports a
 * `fontScale` of 1 and ignores the scaling props, so this wraps its API. At the default size it changes nothing.
 */
export function applyBrowserFontScale(): void {
  const fontScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_BROWSER_FONT_SIZE;
  if (fontScale === 1) return;

  const { get: getDimensions } = Dimensions;
  Dimensions.get = (dimension) => Object.assign(getDimensions(dimension), { fontScale });
  // Runs before the app's own listeners.
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));

  for (const component of [Text, TextInput] as unknown as TextComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
}
