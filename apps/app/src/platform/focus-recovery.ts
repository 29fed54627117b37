/** For a screen whose controls vanish when they are used. Phones move the focus on by themselves. */
export function useFocusRecovery(): void {}
