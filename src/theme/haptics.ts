import * as Haptics from 'expo-haptics';

const HAPTIC_PLAYERS = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  heavy: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  selection: () => Haptics.selectionAsync(),
};

export type HapticKind = keyof typeof HAPTIC_PLAYERS;

/** Never rejects: a device without a haptic engine must not fail the action. */
export function playHaptic(kind: HapticKind): void {
  HAPTIC_PLAYERS[kind]().catch(() => undefined);
}
