// The recent app events that a rider may attach to a problem report. Entries
// are names and status codes: no coordinates, e-mail addresses or tokens.

import type { DeviceServices } from './device';

const MAX_ENTRY_COUNT = 200;

export interface DiagnosticLog {
  addEntry(eventName: string): void;
  getText(): string;
}

export function createDiagnosticLog({
  buildInfo,
  clock,
}: Pick<DeviceServices, 'buildInfo' | 'clock'>): DiagnosticLog {
  const header = `Quadrello ${buildInfo.appVersion}, ${buildInfo.systemVersion}`;
  let entries: string[] = [];
  return {
    addEntry(eventName) {
      const time = new Date(clock.getTimeMs()).toISOString();
      entries = [...entries, `${time} ${eventName}`].slice(-MAX_ENTRY_COUNT);
    },
    getText: () => [header, ...entries].join('\n'),
  };
}
