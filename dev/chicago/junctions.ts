// Names positions on Chicago's street grid by their two streets.

import { unprojectX, unprojectY, type Position } from '@quadrello/shared';

/** The fractional tile x of north-south streets. */
const STREET_X = {
  Central: 4197.72,
  Laramie: 4198.17,
  Cicero: 4198.63,
  Pulaski: 4199.52,
  Kedzie: 4200.41,
  California: 4200.85,
  Western: 4201.3,
  Damen: 4201.75,
  Ashland: 4202.2,
  Halsted: 4203.1,
  Michigan: 4204.13,
};

/** The fractional tile y of east-west streets. */
const STREET_Y = {
  Diversey: 6086.18,
  Fullerton: 6086.62,
  North: 6087.51,
  Chicago: 6088.4,
  Lake: 6089.05,
  Madison: 6089.3,
  Harrison: 6089.73,
  Roosevelt: 6090.19,
  Cermak: 6091.07,
  '26th': 6091.54,
  '35th': 6092.4,
  Pershing: 6092.85,
  '47th': 6093.75,
};

export type Junction = `${keyof typeof STREET_X}/${keyof typeof STREET_Y}`;

/** The result is within about 100 m of the real junction. */
export function getJunctionPosition(junction: Junction): Position {
  const [northSouth, eastWest] = junction.split('/') as [
    keyof typeof STREET_X,
    keyof typeof STREET_Y,
  ];
  return {
    lat: unprojectY(STREET_Y[eastWest]),
    lon: unprojectX(STREET_X[northSouth]),
  };
}
