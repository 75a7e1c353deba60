// Creates the app's services for the preview: the shared stand-ins, with the
// browser's own files, tabs and map where a person needs them.

import {
  createAppServices,
  type AppServices,
} from '@quadrello/mobile/src/services/appServices';
import type {
  DeepLinks,
  FileSharing,
  GoogleSignIn,
  Unsubscribe,
} from '@quadrello/mobile/src/services/device';
import type { PushChannel } from '@quadrello/mobile/src/services/pushChannel';
import { DevApiClient } from '../../stack/devApi';
import { appLinkChannel } from '../appLinkChannel';
import PreviewMapView from '../map/PreviewMapView';
import { BrowserFiles } from './browserFiles';
import type { Phone } from './phone';

function createDeepLinks({ device: { deepLinks } }: Phone): DeepLinks {
  appLinkChannel.addEventListener('message', ({ data }) =>
    deepLinks.emitUrl(data)
  );
  return {
    getInitialUrl: () => deepLinks.getInitialUrl(),
    onUrl: listener => deepLinks.onUrl(listener),
    openUrl(url) {
      window.open(url);
      return deepLinks.openUrl(url);
    },
  };
}

/** Sharing a file downloads it. */
function createFileSharing({ device }: Phone): FileSharing {
  return {
    shareFile(file) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(
        new Blob([file.text], { type: file.mediaType })
      );
      link.download = file.name;
      link.click();
      URL.revokeObjectURL(link.href);
      return device.fileSharing.shareFile(file);
    },
  };
}

function createGoogleSignIn(phone: Phone): GoogleSignIn {
  const devApi = new DevApiClient(location.origin);
  return {
    isConfigured: true,
    async requestIdToken() {
      const { googleEmail } = phone.settings;
      return googleEmail ? devApi.createGoogleIdToken(googleEmail) : null;
    },
  };
}

function combineSubscriptions(subscriptions: Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

function combinePushChannels(channels: PushChannel[]): PushChannel {
  return {
    register: () =>
      combineSubscriptions(channels.map(channel => channel.register())),
    onMessage: listener =>
      combineSubscriptions(
        channels.map(channel => channel.onMessage(listener))
      ),
    trackJob: job => channels.forEach(channel => channel.trackJob(job)),
  };
}

export function createPreviewServices(phone: Phone): AppServices {
  const files = new BrowserFiles(phone.device.connectivity);
  const services = createAppServices({
    ...phone.device,
    filePicker: files,
    fileUpload: files,
    fileSharing: createFileSharing(phone),
    deepLinks: createDeepLinks(phone),
    googleSignIn: createGoogleSignIn(phone),
    MapView: PreviewMapView,
  });
  return {
    ...services,
    pushChannel: combinePushChannels([services.pushChannel, phone.pushChannel]),
  };
}
