import { AccessibilityInfo, type HostInstance, type Role } from 'react-native';

/** Has a screen reader say something without moving its focus. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

export function moveFocusTo(target: HostInstance | null): void {
  if (target) AccessibilityInfo.sendAccessibilityEvent(target, 'focus');
}

/** Props that tie a field to the hint or error shown beside it. */
export function describedBy(_id: string, words: string, _invalid: boolean): object {
  return { accessibilityHint: words };
}

/** Props that give a control the keys of its role. Phones do this themselves. */
export function keyboardProps(_role: Role): object {
  return {};
}
