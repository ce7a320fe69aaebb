import { METERS_PER_LATITUDE_DEGREE, type Coordinates } from '../../domain/geo';

export function offsetCoordinates(
  { lat, lon }: Coordinates,
  { northM = 0, eastM = 0 }: { northM?: number; eastM?: number },
): Coordinates {
  const metersPerLongitudeDegree = METERS_PER_LATITUDE_DEGREE * Math.cos((lat * Math.PI) / 180);
  return {
    lat: lat + northM / METERS_PER_LATITUDE_DEGREE,
    lon: lon + eastM / metersPerLongitudeDegree,
  };
}
