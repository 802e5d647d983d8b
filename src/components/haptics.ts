import * as Haptics from 'expo-haptics';

const EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** Never rejects, so callers need not await it. */
export async function playHaptic(effect: keyof typeof EFFECTS): Promise<void> {
  try {
    await EFFECTS[effect]();
  } catch {
    // A device without a vibration motor must not fail the action that the effect accompanies.
  }
}
