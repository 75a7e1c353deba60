// Chooses the playback track: the demo ride, a demo route or a GPX file.

import {
  useEffect,
  useState,
  type ChangeEvent,
  type ReactElement,
} from 'react';
import type { NamedTrack } from '../../../demo/content';
import { buildTrackPoints } from '../../../tracks/sampleLine';
import SelectField from '../controls/SelectField';
import { devApi } from '../devApi';
import { parseGpxPoints } from '../gpxTrack';
import type { PanelSectionProps } from './sectionProps';

async function fetchDemoTracks(): Promise<NamedTrack[]> {
  const { playbackRoute, routes } = await devApi.getDemoContent();
  return [playbackRoute, ...routes].map(({ name, positions }) => ({
    name,
    points: buildTrackPoints(positions),
  }));
}

export default function TrackPicker({
  phone,
}: PanelSectionProps): ReactElement {
  const [demoTracks, setDemoTracks] = useState<NamedTrack[]>([]);
  const [rejectedFileName, setRejectedFileName] = useState<string | null>(null);
  const trackName = phone.trackName ?? '';
  const trackNames = [...demoTracks.map(track => track.name), trackName];

  useEffect(() => {
    void fetchDemoTracks().then(setDemoTracks);
  }, []);

  useEffect(() => {
    if (phone.trackName === null && demoTracks.length > 0) {
      phone.loadTrack(demoTracks[0]);
    }
  }, [phone, demoTracks]);

  function loadDemoTrack(name: string): void {
    const track = demoTracks.find(other => other.name === name);
    if (track) {
      phone.loadTrack(track);
      setRejectedFileName(null);
    }
  }

  async function loadFile({
    target,
  }: ChangeEvent<HTMLInputElement>): Promise<void> {
    const file = target.files?.[0];
    if (!file) {
      return;
    }
    const points = parseGpxPoints(await file.text());
    target.value = '';
    setRejectedFileName(points.length === 0 ? file.name : null);
    if (points.length > 0) {
      phone.loadTrack({ name: file.name, points });
    }
  }

  return (
    <>
      <SelectField
        label="Track"
        value={trackName}
        options={Object.fromEntries(trackNames.map(name => [name, name]))}
        onChange={loadDemoTrack}
      />
      <label className="field">
        GPX file
        <input type="file" accept=".gpx" onChange={loadFile} />
      </label>
      {rejectedFileName && (
        <p role="alert">{rejectedFileName} has no GPX track or route.</p>
      )}
    </>
  );
}
