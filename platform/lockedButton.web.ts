/**
 * react-native-web would make it a disabled element, which drops the keyboard's
 * focus and forces a layout in the middle of a tap.
 */
export function lockedButtonProps(isLocked: boolean) {
  return {
    ref: (button: HTMLElement | null) =>
      button?.setAttribute("aria-disabled", String(isLocked)),
  };
}
