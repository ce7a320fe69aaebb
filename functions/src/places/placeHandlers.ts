import type { CallableOutput } from '../../../domain/callables';
import { createPinPlace } from '../../../domain/place';
import type { UserCall } from '../shared/callable';

export async function searchPlaces(
  call: UserCall<'searchPlaces'>,
): Promise<CallableOutput<'searchPlaces'>> {
  const { q: query, lat, lon } = call.input;
  const placeIndex = await call.context.getPlaceIndex();
  const origin = lat === undefined || lon === undefined ? undefined : { lat, lon };
  return { places: placeIndex.searchPlaces(query, origin) };
}

export async function reverseGeocode(
  call: UserCall<'reverseGeocode'>,
): Promise<CallableOutput<'reverseGeocode'>> {
  const placeIndex = await call.context.getPlaceIndex();
  return { place: createPinPlace(call.input, placeIndex.findNearestAddress(call.input)) };
}
