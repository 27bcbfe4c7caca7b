import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** Plays a light tick. A failure is logged and does not interrupt the action that it accompanies. */
export function playTick() {
  impactAsync(ImpactFeedbackStyle.Light).catch(console.warn);
}
