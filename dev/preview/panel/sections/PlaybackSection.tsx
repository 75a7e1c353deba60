// Controls of the GPS playback.

import { Navigation } from 'lucide-react';
import type { ReactElement } from 'react';
import type { Playback } from '../../../tracks/playback';
import Section from '../controls/Section';
import SelectField from '../controls/SelectField';
import SwitchField from '../controls/SwitchField';
import type { PanelSectionProps } from './sectionProps';
import TrackPicker from './TrackPicker';

const SPEED_OPTIONS = Object.fromEntries(
  [1, 3, 10, 30, 100, 300].map(speed => [speed, `${speed}×`])
);

function describePlayback({
  isPlaying,
  isDelivering,
  nextIndex,
  points,
}: Playback): string {
  if (isPlaying && !isDelivering) {
    return 'Waiting for the app. Start or resume a ride.';
  }
  return nextIndex > 0 && nextIndex === points.length
    ? 'The track has ended.'
    : `${nextIndex} of ${points.length} points`;
}

export default function PlaybackSection({
  phone,
}: PanelSectionProps): ReactElement {
  const { playback } = phone;
  return (
    <Section title="GPS playback" icon={Navigation}>
      <TrackPicker phone={phone} />
      <SelectField
        label="Speed"
        value={String(phone.settings.playbackSpeed)}
        options={SPEED_OPTIONS}
        onChange={speed =>
          phone.updateSettings({ playbackSpeed: Number(speed) })
        }
      />
      <SwitchField
        label="Leave the route"
        isOn={playback.isOffRoute}
        onChange={isOffRoute => {
          playback.isOffRoute = isOffRoute;
        }}
      />
      <div className="button-row">
        {playback.isPlaying ? (
          <button className="primary" onClick={() => playback.pause()}>
            Pause
          </button>
        ) : (
          <button
            className="primary"
            disabled={playback.points.length === 0}
            onClick={() => playback.play()}
          >
            Play
          </button>
        )}
        <button onClick={() => playback.loadTrack(playback.points)}>
          Rewind
        </button>
      </div>
      <progress
        aria-label="Playback progress"
        value={playback.nextIndex}
        max={playback.points.length}
      />
      <p className="hint">{describePlayback(playback)}</p>
    </Section>
  );
}
