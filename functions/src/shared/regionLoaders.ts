import type { ServerContext } from './context';
import { loadPlaceIndex, type PlaceIndex } from '../places/placeIndex';
import { loadRouter, type Router } from '../routing/router';

/** Loads each part on first use, so that only the functions that need it pay for it. */
export function createRegionLoaders(
  regionDirectory: string,
): Pick<ServerContext, 'getRouter' | 'getPlaceIndex'> {
  let router: Promise<Router> | undefined;
  let placeIndex: Promise<PlaceIndex> | undefined;
  return {
    getRouter: () => (router ??= loadRouter(regionDirectory)),
    getPlaceIndex: () => (placeIndex ??= loadPlaceIndex(regionDirectory)),
  };
}
