export interface HapticsAdapter {
  playLightImpact(): void;
}
