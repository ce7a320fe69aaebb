import { DEFAULT_REGION_DIRECTORY, isRegionReleasable } from './regionDirectory';

// A fresh clone has no region, or the sample that development built in its absence.
if (!isRegionReleasable(DEFAULT_REGION_DIRECTORY)) {
  console.error(
    'region/dist holds no region to release; run: npm run region:build -- FILE.osm.pbf',
  );
  process.exitCode = 1;
}
