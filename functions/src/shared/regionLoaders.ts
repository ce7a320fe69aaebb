import path from 'node:path';

import type { ServerContext } from './context';
import { loadPlaceIndex, type PlaceIndex } from '../places/placeIndex';
import { loadRouter, type Router } from '../routing/router';

/** Where buildFunctions.ts puts the region, relative to the bundle. */
const PACKAGED_REGION_DIRECTORY = path.join(__dirname, 'region');

/** Loads each part on first use, so that only the functions that need it pay for it. */
export function createRegionLoaders(
  regionDirectory = PACKAGED_REGION_DIRECTORY,
): Pick<ServerContext, 'getRouter' | 'getPlaceIndex'> {
  let router: Promise<Router> | undefined;
  let placeIndex: Promise<PlaceIndex> | undefined;
  return {
    getRouter: () => (router ??= loadRouter(regionDirectory)),
    getPlaceIndex: () => (placeIndex ??= loadPlaceIndex(regionDirectory)),
  };
}
