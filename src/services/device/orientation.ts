export interface OrientationAdapter {
  /** Lets the screen follow the device's rotation. The returned function restores portrait. */
  allowRotation(): () => void;
}
