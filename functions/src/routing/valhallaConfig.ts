import path from 'node:path';

export const ROUTING_DIRECTORY_NAME = 'routing';

/** A point farther than this from a usable road is outside the network, and is not snapped to it. */
const SEARCH_CUTOFF_M = 500;

const ROUTE_LIMITS = {
  max_distance: 500_000,
  max_locations: 2,
  max_matrix_distance: 0,
  max_matrix_location_pairs: 0,
};

/** Valhalla requires the settings of map matching, isochrones and elevation even when unused. */
export function createValhallaConfig(regionDirectory: string): object {
  return {
    // Valhalla's log lines can contain coordinates.
    logging: { type: '' },
    mjolnir: {
      tile_dir: path.resolve(regionDirectory, ROUTING_DIRECTORY_NAME),
      max_cache_size: 200_000_000,
    },
    loki: {
      actions: ['route'],
      use_connectivity: false,
      service_defaults: {
        search_cutoff: SEARCH_CUTOFF_M,
        radius: 0,
        minimum_reachability: 50,
        node_snap_tolerance: 5,
        street_side_tolerance: 5,
        street_side_max_distance: 1_000,
        heading_tolerance: 60,
        mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
        mvt_cache_min_zoom: 11,
      },
    },
    thor: { source_to_target_algorithm: 'select_optimal' },
    meili: {
      mode: 'auto',
      customizable: [],
      default: { breakage_distance: 2_000 },
      grid: { size: 500, cache_size: 0 },
    },
    service_limits: {
      auto: ROUTE_LIMITS,
      bicycle: ROUTE_LIMITS,
      pedestrian: {
        ...ROUTE_LIMITS,
        min_multimodal_walking_distance: 0,
        max_multimodal_walking_distance: 0,
      },
      status: { allow_verbose: false },
      skadi: { max_shape: 0, min_resample: 0 },
      isochrone: {
        max_contours: 0,
        max_time_contour: 0,
        max_distance: 0,
        max_locations: 0,
        max_distance_contour: 0,
      },
      trace: {
        max_distance: 0,
        max_gps_accuracy: 0,
        max_search_radius: 0,
        max_shape: 0,
        max_alternates: 0,
        max_alternates_shape: 0,
      },
      max_exclude_locations: 0,
      max_exclude_polygons_length: 0,
      max_exclude_polygons_vertices: 0,
      max_reachability: 100,
      max_radius: 200,
      max_alternates: 0,
    },
  };
}
