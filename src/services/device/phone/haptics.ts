import * as Haptics from 'expo-haptics';
import type { HapticsAdapter } from '../haptics';

export const phoneHaptics: HapticsAdapter = {
  playLightImpact: () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
};
