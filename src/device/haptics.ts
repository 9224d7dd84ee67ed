import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

const IMPACT_STYLES = { undo: ImpactFeedbackStyle.Light, delete: ImpactFeedbackStyle.Medium };

export function playHaptic(action: keyof typeof IMPACT_STYLES): void {
  // Rejects on a device without a vibrator, which must not fail the action itself.
  impactAsync(IMPACT_STYLES[action]).catch(() => undefined);
}
