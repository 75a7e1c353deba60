// Tells phones and tablets from computers.

export const IS_TOUCH_DEVICE = window.matchMedia('(pointer: coarse)').matches;
