import type { Place } from '../../../domain/place';
import { useStackNavigation } from '../../navigation/routes';
import { useServices } from '../../ServicesContext';

const MAX_RECENT_PLACE_COUNT = 6;

/** Returns the function that remembers a place and hands it to the meeting form. */
export function useChoosePlace(): (place: Place) => void {
  const { accountPreferences } = useServices();
  const navigation = useStackNavigation();
  return (place) => {
    const otherPlaces = accountPreferences.state.recentPlaces.filter(
      ({ providerId }) => providerId !== place.providerId,
    );
    const recentPlaces = [place, ...otherPlaces].slice(0, MAX_RECENT_PLACE_COUNT);
    void accountPreferences.updateState({ recentPlaces });
    navigation.popTo('MeetingForm', { chosenPlace: place }, { merge: true });
  };
}
