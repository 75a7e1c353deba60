// Builds the app's own services on top of the device capabilities.

import type { i18n } from 'i18next';
import { createI18n } from '../i18n';
import { HttpClient } from './api/httpClient';
import { fetchImportJobs } from './api/imports';
import type { DeviceServices } from './device';
import { createDiagnosticLog, type DiagnosticLog } from './diagnosticLog';
import { PollingPushChannel } from './pollingPushChannel';
import type { PushChannel } from './pushChannel';
import { CacheFiles } from './storage/cacheFiles';
import { RideFiles } from './storage/rideFiles';

export interface AppServices extends DeviceServices {
  http: HttpClient;
  pushChannel: PushChannel;
  rideFiles: RideFiles;
  cacheFiles: CacheFiles;
  diagnosticLog: DiagnosticLog;
  i18n: i18n;
}

export function createAppServices(device: DeviceServices): AppServices {
  const diagnosticLog = createDiagnosticLog(device);
  const http = new HttpClient(device, diagnosticLog);
  return {
    ...device,
    http,
    pushChannel: new PollingPushChannel(device, () => fetchImportJobs(http)),
    rideFiles: new RideFiles(device.fileSystem),
    cacheFiles: new CacheFiles(device.fileSystem),
    diagnosticLog,
    i18n: createI18n(),
  };
}
