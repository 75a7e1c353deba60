// The channel through which other tabs open a link in the phone page.

export const appLinkChannel = new BroadcastChannel('quadrello-app-links');
