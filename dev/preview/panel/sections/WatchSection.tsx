// The buttons of the watch stand-in.

import { WATCH_SYNC_INTERVAL_MS, type LiveRideState } from '@quadrello/shared';
import { Watch } from 'lucide-react';
import { useEffect, useState, type ReactElement } from 'react';
import Section from '../controls/Section';
import SwitchField from '../controls/SwitchField';
import type { PanelSectionProps } from './sectionProps';

/** By state, the label and the resulting state of each button. */
const BUTTONS: Partial<Record<LiveRideState, Record<string, LiveRideState>>> = {
  recording: { 'Pause on watch': 'paused', 'Stop on watch': 'finished' },
  paused: { 'Resume on watch': 'recording', 'Stop on watch': 'finished' },
  finished: { 'Save on watch': 'saved', 'Discard on watch': 'discarded' },
};

export default function WatchSection({
  phone,
}: PanelSectionProps): ReactElement {
  const { watch } = phone;
  const [error, setError] = useState<Error | null>(null);
  const buttons = watch.ride && BUTTONS[watch.ride.state];

  useEffect(() => {
    const interval = setInterval(
      () => watch.sync().catch(setError),
      WATCH_SYNC_INTERVAL_MS
    );
    return () => clearInterval(interval);
  }, [watch]);

  async function signInAndStart(): Promise<void> {
    setError(null);
    await watch.signIn();
    await watch.startRide();
  }

  return (
    <Section title="Watch" icon={Watch}>
      <SwitchField
        label="Phone in range"
        isOn={watch.link.isInRange}
        onChange={isInRange => {
          watch.link.isInRange = isInRange;
        }}
      />
      <div className="button-row">
        {buttons ? (
          Object.entries(buttons).map(([label, state]) => (
            <button
              key={label}
              onClick={() => watch.chooseState(state).catch(setError)}
            >
              {label}
            </button>
          ))
        ) : (
          <button onClick={() => signInAndStart().catch(setError)}>
            Start or join on watch
          </button>
        )}
      </div>
      {error && <p role="alert">{error.message}</p>}
    </Section>
  );
}
