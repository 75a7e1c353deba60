// A starting area from the device's region setting. The coordinates are those of
// each time zone's principal city in the public-domain IANA tz database.

import {
  GRID_SIZE,
  projectLatitude,
  projectLongitude,
  type TileBlock,
} from '@quadrello/shared';
import timeZoneCities from '../../assets/timeZoneCities.json';
import type { LocaleSettings } from '../../services/device';

const CITY_BLOCK_SIZE = 4;
const WORLD_BLOCK: TileBlock = { x: 0, y: 0, size: GRID_SIZE };

/** Latitude and longitude by country code, then by time zone. */
const CITIES: Partial<Record<string, Record<string, number[]>>> =
  timeZoneCities;

export function getRegionBlock({
  countryCode,
  timeZone,
}: LocaleSettings): TileBlock {
  const cities = CITIES[countryCode];
  if (!cities) {
    return WORLD_BLOCK;
  }
  const [lat, lon] = cities[timeZone] ?? Object.values(cities)[0];
  return {
    x: projectLongitude(lon) - CITY_BLOCK_SIZE / 2,
    y: projectLatitude(lat) - CITY_BLOCK_SIZE / 2,
    size: CITY_BLOCK_SIZE,
  };
}
