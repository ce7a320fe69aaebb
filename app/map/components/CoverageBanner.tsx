import type { ReactNode } from 'react';

import { isInsideBounds } from '../../../domain/bounds';
import type { Coordinates } from '../../../domain/geo';
import { Banner } from '../../components/Banner';
import { useServices } from '../../ServicesContext';

/** Says what the app covers when any of `points` lies outside it. */
export function CoverageBanner({ points }: { points: Coordinates[] }): ReactNode {
  const { name, bounds } = useServices().region;
  if (points.every((point) => isInsideBounds(point, bounds))) return null;
  return (
    <Banner
      icon="earth"
      tone="neutral"
      message={`Streets and arrival times cover ${name}. Elsewhere you’ll see positions and distances.`}
    />
  );
}
