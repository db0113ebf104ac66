import type { ColorScheme } from '../../theme';

/** The parts of the screen that the platform draws. */
export interface AppearanceAdapter {
  /** Sets the scheme of native controls, such as text selection menus and the share sheet. */
  setColorScheme(scheme: ColorScheme | 'system'): void;
  /** Sets the colour behind the app, which shows during rotation and screen transitions. */
  setBackgroundColor(color: string): void;
}
