// The demo rides and routes as waypoints. The rider's own rides give a 4×4
// square whose 5×5 lacks three tiles in the south-west.

import type { Platform, RideSource } from '@quadrello/shared';
import type { Junction } from '../chicago/junctions';
import type { ActivityKind } from '../platforms/content';

export interface LinePlan {
  name: string;
  waypoints: Junction[];
}

export interface RidePlan extends LinePlan {
  daysAgo: number;
}

export type DemoRideSource = Exclude<RideSource, 'platform'>;

const HOME: Junction = 'Damen/Chicago';

function buildLoop(...waypoints: Junction[]): Junction[] {
  return [HOME, ...waypoints, HOME];
}

export const RIDE_PLANS: (RidePlan & { source: DemoRideSource })[] = [
  {
    name: 'First ride',
    daysAgo: 76,
    source: 'file',
    waypoints: buildLoop('Kedzie/Chicago', 'Kedzie/Madison', 'Damen/Madison'),
  },
  {
    name: 'Humboldt Park loop',
    daysAgo: 69,
    source: 'phone',
    waypoints: buildLoop('Damen/North', 'Kedzie/North', 'Kedzie/Chicago'),
  },
  {
    name: 'Garfield Park Conservatory',
    daysAgo: 61,
    source: 'phone',
    waypoints: buildLoop(
      'Pulaski/Chicago',
      'Pulaski/Madison',
      'Kedzie/Harrison',
      'Damen/Madison'
    ),
  },
  {
    name: 'Commute',
    daysAgo: 53,
    source: 'watch',
    waypoints: [
      HOME,
      'Ashland/Chicago',
      'Ashland/Madison',
      'Halsted/Harrison',
      'Michigan/Harrison',
    ],
  },
  {
    name: 'Pilsen murals',
    daysAgo: 45,
    source: 'phone',
    waypoints: buildLoop(
      'Ashland/Chicago',
      'Ashland/Cermak',
      'Western/Cermak',
      'Western/Roosevelt',
      'Damen/Madison'
    ),
  },
  {
    name: 'Columbus Park and back',
    daysAgo: 37,
    source: 'phone',
    waypoints: buildLoop(
      'Central/Chicago',
      'Central/Madison',
      'Pulaski/Madison',
      'Damen/Lake'
    ),
  },
  {
    name: 'Chinatown dumpling run',
    daysAgo: 27,
    source: 'merged',
    waypoints: buildLoop(
      'Ashland/Chicago',
      'Ashland/Roosevelt',
      'Michigan/Roosevelt',
      'Michigan/26th',
      'Halsted/Cermak',
      'Damen/Cermak'
    ),
  },
  {
    name: 'Little Village tacos',
    daysAgo: 20,
    source: 'phone',
    waypoints: buildLoop(
      'Damen/Roosevelt',
      'California/26th',
      'Pulaski/26th',
      'Pulaski/Roosevelt',
      'Kedzie/Madison',
      'Western/Chicago'
    ),
  },
  {
    name: 'West Side parks',
    daysAgo: 12,
    source: 'watch',
    waypoints: buildLoop(
      'Pulaski/Chicago',
      'Laramie/Madison',
      'Cicero/Roosevelt',
      'California/Roosevelt',
      'Damen/Madison'
    ),
  },
  {
    name: 'Across the canal',
    daysAgo: 5,
    source: 'merged',
    waypoints: buildLoop(
      'Ashland/Chicago',
      'Ashland/35th',
      'Damen/35th',
      'Western/Pershing',
      'California/35th',
      'California/Cermak',
      'Western/Madison',
      'Western/Chicago'
    ),
  },
  {
    name: 'Home from the Loop',
    daysAgo: 2,
    source: 'phone',
    waypoints: [
      'Michigan/Harrison',
      'Michigan/Roosevelt',
      'Halsted/Roosevelt',
      'Halsted/Madison',
      'Damen/Madison',
      HOME,
    ],
  },
  {
    name: 'Logan Square coffee',
    daysAgo: 0,
    source: 'phone',
    waypoints: buildLoop(
      'Kedzie/Chicago',
      'Kedzie/Fullerton',
      'California/Diversey',
      'Western/Diversey',
      'Damen/North'
    ),
  },
];

/** Claims the three missing tiles, which makes the square 5×5. */
export const PLAYBACK_PLAN: LinePlan = {
  name: 'Demo ride to a 5×5',
  waypoints: [
    'Pulaski/Roosevelt',
    'Cicero/Roosevelt',
    'Cicero/35th',
    'Pulaski/Pershing',
  ],
};

export const ROUTE_PLANS: LinePlan[] = [
  {
    name: 'Cicero corner',
    waypoints: [
      'Kedzie/Madison',
      'Cicero/Madison',
      'Cicero/47th',
      'Pulaski/47th',
      'Pulaski/26th',
      'Kedzie/Cermak',
      'Kedzie/Madison',
    ],
  },
  {
    name: 'Lincoln Park loop',
    waypoints: buildLoop(
      'Damen/North',
      'Ashland/Diversey',
      'Halsted/Diversey',
      'Michigan/Chicago'
    ),
  },
];

/** The content of every account at the platform stand-ins. */
export const PLATFORM_PLANS: Record<
  Platform,
  { rides: (RidePlan & { kind?: ActivityKind })[]; routes: LinePlan[] }
> = {
  strava: {
    rides: [
      {
        name: 'Bronzeville spin',
        daysAgo: 130,
        waypoints: [
          'Michigan/Cermak',
          'Michigan/47th',
          'Halsted/47th',
          'Halsted/Cermak',
          'Michigan/Cermak',
        ],
      },
      {
        name: 'Back of the Yards',
        daysAgo: 112,
        waypoints: [
          'Ashland/35th',
          'Ashland/47th',
          'Kedzie/47th',
          'California/35th',
          'Ashland/35th',
        ],
      },
      {
        name: 'Indoor intervals',
        daysAgo: 103,
        kind: 'virtual',
        waypoints: ['Central/Cermak', 'Central/Pershing'],
      },
      {
        name: 'Sunday club ride',
        daysAgo: 95,
        waypoints: [
          'Central/Madison',
          'Central/Diversey',
          'Cicero/Fullerton',
          'Cicero/Madison',
          'Central/Madison',
        ],
      },
    ],
    routes: [
      {
        name: 'Milwaukee Avenue',
        waypoints: [
          'Halsted/Lake',
          'Damen/North',
          'Kedzie/Diversey',
          'Pulaski/Diversey',
        ],
      },
    ],
  },
  ridewithgps: {
    rides: [
      {
        name: 'Archer Avenue',
        daysAgo: 150,
        waypoints: ['Michigan/Cermak', 'Damen/35th', 'Kedzie/47th'],
      },
      {
        name: 'Magnificent Mile',
        daysAgo: 121,
        waypoints: buildLoop(
          'Michigan/Chicago',
          'Michigan/Harrison',
          'Damen/Madison'
        ),
      },
      {
        name: 'Austin after work',
        daysAgo: 88,
        waypoints: [
          'Pulaski/Madison',
          'Central/Madison',
          'Central/Roosevelt',
          'Pulaski/Roosevelt',
        ],
      },
    ],
    routes: [
      {
        name: 'Grand tour of the West Side',
        waypoints: buildLoop(
          'Western/Diversey',
          'Central/Diversey',
          'Central/Cermak',
          'Damen/Cermak'
        ),
      },
    ],
  },
};
