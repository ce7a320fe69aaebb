/**
 * Speeds in km/h for motorway, trunk, primary, secondary, tertiary, unclassified, residential and
 * service roads. `null` keeps the speed limit, or Valhalla's free-flow speed where none is mapped.
 */
type RoadClassSpeeds = (number | null)[];

const ROAD_CLASS_COUNT = 8;
/** Only motorway to tertiary roads have ramps and turn channels. */
const LINK_CLASS_COUNT = 5;

function createSpeedTable(speeds: RoadClassSpeeds): object {
  const reducedSpeeds = speeds.map((speed) => speed && Math.round(speed * 0.7));
  const serviceSpeed = reducedSpeeds.at(-1);
  return {
    way: speeds,
    link_exiting: reducedSpeeds.slice(0, LINK_CLASS_COUNT),
    link_turning: reducedSpeeds.slice(0, LINK_CLASS_COUNT),
    roundabout: reducedSpeeds,
    driveway: serviceSpeed,
    alley: serviceSpeed,
    parking_aisle: serviceSpeed,
    'drive-through': serviceSpeed,
  };
}

/**
 * Valhalla's `default_speeds_config`; it picks the table by the road density around each road. The
 * values are an assumption about daytime traffic, not a measurement.
 */
export const DRIVING_SPEEDS = [
  {
    urban: createSpeedTable([80, 42, 30, 27, 24, 20, 18, 12]),
    suburban: createSpeedTable([90, 65, 42, 36, 32, 26, 22, 15]),
    rural: createSpeedTable(Array(ROAD_CLASS_COUNT).fill(null)),
  },
];
