import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

import { logFailure } from './logFailure';

const HAPTICS = {
  selection: () => selectionAsync(),
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  medium: () => impactAsync(ImpactFeedbackStyle.Medium),
};

/** `selection` suits a changed value, `light` a completed action and `medium` a long press. */
export function playHaptic(kind: keyof typeof HAPTICS): void {
  HAPTICS[kind]().catch(logFailure('Playing haptic feedback'));
}
