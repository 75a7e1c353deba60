// What the app has posted since it started: notifications, vibrations and
// health-store workouts.

import type { Workout } from '@quadrello/mobile/src/services/device';
import { Bell } from 'lucide-react';
import type { ReactElement } from 'react';
import type { StandIns } from '../../../standIns';
import Section from '../controls/Section';
import type { PanelSectionProps } from './sectionProps';

interface ActivityEntry {
  /** Unique within the list. */
  tag: string;
  title: string;
  body?: string;
}

function describeWorkout({
  distanceM,
  route,
  heartRates,
  activeKilocalories,
}: Workout): string {
  return [
    `${(distanceM / 1000).toFixed(2)} km`,
    route && 'route',
    heartRates && 'heart rate',
    activeKilocalories && `${Math.round(activeKilocalories)} kcal`,
  ]
    .filter(Boolean)
    .join(' · ');
}

function listEntries({
  notifications,
  healthStore,
  haptics,
}: StandIns): ActivityEntry[] {
  const { rideNotification, alerts } = notifications;
  const groups: ActivityEntry[][] = [
    rideNotification ? [{ ...rideNotification, tag: 'Ongoing' }] : [],
    healthStore.workouts.map((workout, index) => ({
      tag: `Workout ${index + 1}`,
      title: workout.title,
      body: describeWorkout(workout),
    })),
    alerts.map((alert, index) => ({ ...alert, tag: `Alert ${index + 1}` })),
    haptics.vibrations.map((pattern, index) => ({
      tag: `Vibration ${index + 1}`,
      title: pattern,
    })),
  ];
  return groups.flatMap(group => group.toReversed());
}

export default function ActivitySection({
  phone,
}: PanelSectionProps): ReactElement {
  const { notifications, haptics, healthStore } = phone.device;
  return (
    <Section title="Notifications" icon={Bell}>
      <p className="hint">
        Alerts: {notifications.alerts.length} · Vibrations:{' '}
        {haptics.vibrations.length} · Workouts: {healthStore.workouts.length}
      </p>
      <ul>
        {listEntries(phone.device).map(({ tag, title, body }) => (
          <li key={tag}>
            <div>
              {title}
              <p className="hint">{body}</p>
            </div>
            <span className="tag">{tag}</span>
          </li>
        ))}
      </ul>
    </Section>
  );
}
