// The zoom levels that the region builder writes and the map page reads.

export const MAX_WORLD_ZOOM = 4;
export const MIN_REGION_ZOOM = 6;
export const MAX_REGION_ZOOM = 14;
