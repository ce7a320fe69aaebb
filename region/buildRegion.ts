import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { describeRegion } from './describeRegion';
import { readElementBlocks, validateExtract } from './osm/extractFile';
import { readFeatures } from './osm/readFeatures';
import { buildPlaceData } from './places/buildPlaceData';
import { PlaceSources } from './places/placeSources';
import { MAP_FILE_NAME, REGION_FILE_NAME, replaceRegionDirectory } from './regionDirectory';
import { buildRoutingTiles } from './routing/buildRoutingTiles';
import { CountryCounter } from './routing/country';
import { MapBuilder } from './tiles/mapBuilder';
import { MAX_LABEL_LENGTH } from '../domain/limits';
import type { Region } from '../domain/region';
import { truncateText } from '../domain/text';
import { PLACES_FILE_NAME } from '../functions/src/places/placeData';

interface BuildOptions {
  extractPath: string;
  outputDirectory: string;
  /** Overrides the name derived from the data. */
  name?: string;
  /** The sample stands in for a region that nobody has built; it must not be released. */
  isFallback: boolean;
  reportProgress: (message: string) => void;
}

async function writeRegion(
  directory: string,
  { extractPath, name, isFallback, reportProgress }: BuildOptions,
): Promise<Region> {
  reportProgress(`Reading ${path.basename(extractPath)}`);
  const placeSources = new PlaceSources();
  const countryCounter = new CountryCounter();
  const mapBuilder = new MapBuilder();
  const { headerBounds, coastlines } = await readFeatures(
    readElementBlocks(extractPath),
    (feature) => {
      placeSources.addFeature(feature);
      countryCounter.addFeature(feature);
      mapBuilder.addFeature(feature);
    },
  );
  const description = describeRegion(placeSources, headerBounds);
  const regionName = name ?? description.name ?? path.basename(extractPath, '.osm.pbf');
  const region = { ...description, name: truncateText(regionName, MAX_LABEL_LENGTH) };
  await writeFile(
    path.join(directory, REGION_FILE_NAME),
    JSON.stringify({ ...region, isFallback }, null, 2),
  );

  reportProgress(
    `Indexing ${placeSources.venues.length} venues and ${placeSources.addresses.length} addresses`,
  );
  await writeFile(
    path.join(directory, PLACES_FILE_NAME),
    JSON.stringify(buildPlaceData(placeSources, region)),
  );

  reportProgress('Writing map tiles');
  await mapBuilder.writeArchive(path.join(directory, MAP_FILE_NAME), region, coastlines);

  const countryCode = countryCounter.getCountryCode();
  reportProgress(`Building routing tiles with ${countryCode ?? 'default'} access rules`);
  await buildRoutingTiles(extractPath, directory, countryCode);
  return region;
}

/** Builds map tiles, routing tiles and the place index. A failure leaves the output unchanged. */
export async function buildRegion(options: BuildOptions): Promise<Region> {
  await validateExtract(options.extractPath);
  return replaceRegionDirectory(options.outputDirectory, (directory) =>
    writeRegion(directory, options),
  );
}
