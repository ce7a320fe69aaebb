import type { TravelMode } from '../../domain/eta';
import type { IconName } from '../components/Icon';

export const TRAVEL_MODES: Record<TravelMode, { icon: IconName; label: string; noun: string }> = {
  drive: { icon: 'car', label: 'Driving', noun: 'drive' },
  walk: { icon: 'walk', label: 'Walking', noun: 'walk' },
  bicycle: { icon: 'bicycle', label: 'Cycling', noun: 'ride' },
};
