import type { ReactNode } from 'react';

import { getDistanceM, type Coordinates } from '../../../domain/geo';
import type { Place } from '../../../domain/place';
import { getPlaceIconName } from '../../../domain/placeCategory';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { useFormatter } from '../../locale/FormatterContext';
import { joinDetails } from '../../locale/phrases';

interface PlaceRowProps {
  place: Place;
  /** Shows the distance from here. */
  origin?: Coordinates;
  hasChevron?: boolean;
  onPress?: () => void;
}

export function PlaceRow({ place, origin, ...rowProps }: PlaceRowProps): ReactNode {
  const { formatDistance } = useFormatter();
  return (
    <ListRow
      {...rowProps}
      icon={getPlaceIconName(place.category)}
      title={place.name}
      detail={joinDetails(place.category, place.address)}
      trailing={
        origin && (
          <AppText variant="secondary">{formatDistance(getDistanceM(origin, place))}</AppText>
        )
      }
    />
  );
}
