import {
  getMetersPerLongitudeDegree,
  METERS_PER_LATITUDE_DEGREE,
  type Coordinates,
} from '../../domain/geo';

export function offsetCoordinates(
  { lat, lon }: Coordinates,
  { northM = 0, eastM = 0 }: { northM?: number; eastM?: number },
): Coordinates {
  return {
    lat: lat + northM / METERS_PER_LATITUDE_DEGREE,
    lon: lon + eastM / getMetersPerLongitudeDegree(lat),
  };
}
