import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

const hapticEffects = {
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  medium: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export function playHaptic(effect: keyof typeof hapticEffects): void {
  // The call rejects on a device without a haptic engine, which must not fail the user's action.
  hapticEffects[effect]().catch(() => undefined);
}
