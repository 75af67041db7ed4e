import * as Haptics from 'expo-haptics'

// Feedback is optional, so a device that cannot vibrate is not an error.

export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(() => undefined)
}

export function playImpactHaptic(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(() => undefined)
}
