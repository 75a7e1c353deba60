// Entry of the app-link page: passes the link in its fragment to the phone.

import { appLinkChannel } from './appLinkChannel';

appLinkChannel.postMessage(decodeURIComponent(location.hash.slice(1)));
window.close();
