// Keeps keyboard and screen-reader users oriented when a view replaces another.

/** A ref callback for an element with `tabIndex={-1}`. */
export function focusOnMount(element: HTMLElement | null): void {
  element?.focus({ preventScroll: true });
}
