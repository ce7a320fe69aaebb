import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Place } from '../../../domain/place';
import { Card, CARD_PADDING, CARD_RADIUS, SectionTitle } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { ListRow } from '../../components/ListRow';
import { CoverageBanner } from '../../map/components/CoverageBanner';
import { PlacePreviewMap } from '../../map/components/PlacePreviewMap';
import { PlaceRow } from '../../places/components/PlaceRow';

interface PlaceFieldProps {
  place: Place | null;
  errorText?: string;
  onPress: () => void;
}

export function PlaceField({ place, errorText, onPress }: PlaceFieldProps): ReactNode {
  return (
    <>
      <SectionTitle>Where</SectionTitle>
      <Card>
        {place && (
          <View style={styles.map}>
            <PlacePreviewMap place={place} />
          </View>
        )}
        <View style={styles.row}>
          {place ? (
            <PlaceRow place={place} hasChevron onPress={onPress} />
          ) : (
            <ListRow
              icon="search"
              title="Choose a place"
              detail="A café, an address or a pin"
              hasChevron
              onPress={onPress}
            />
          )}
        </View>
      </Card>
      <ErrorText text={errorText} />
      {place && <CoverageBanner points={[place]} />}
    </>
  );
}

const styles = StyleSheet.create({
  map: {
    height: 130,
    overflow: 'hidden',
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
  },
  row: { paddingHorizontal: CARD_PADDING, paddingVertical: 4 },
});
