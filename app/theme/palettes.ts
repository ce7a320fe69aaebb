import { BRAND_COLORS } from '../../domain/brand';
import type { MapColors } from '../../map-page/protocol';

const lightColors = {
  primary: BRAND_COLORS.primary,
  header: BRAND_COLORS.primary,
  /** For filled buttons: white on `primary` has only 3.3:1 contrast. */
  action: BRAND_COLORS.action,
  destructive: '#C62828',
  pin: BRAND_COLORS.pin,
  /** Text and icons on any of the fills above. */
  onFill: BRAND_COLORS.white,
  tint: '#E6F0FF',
  tintText: '#155FC4',
  background: '#FAFAFA',
  surface: '#FFFFFF',
  text: '#212121',
  secondaryText: '#666666',
  border: '#E0E0E0',
  muted: '#EEF0F3',
  highlight: '#F1F6FF',
  neutralAvatar: '#6B7482',
  success: '#23702A',
  successTint: '#E5F4E6',
  warning: '#B45309',
  warningTint: '#FFF6E8',
  error: '#C62828',
  errorTint: '#FDECEC',
  shadow: 'rgba(18, 28, 43, 0.10)',
  actionShadow: 'rgba(26, 111, 224, 0.30)',
  backdrop: 'rgba(10, 16, 26, 0.50)',
};

export type ColorName = keyof typeof lightColors;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  mapColors: MapColors;
}

const darkColors: Theme['colors'] = {
  ...lightColors,
  header: '#1F2937',
  tint: '#213C62',
  tintText: '#8DBBFF',
  background: BRAND_COLORS.navy,
  surface: '#1A283B',
  text: '#E0E0E0',
  secondaryText: '#A0AEC0',
  border: '#2A3C52',
  muted: '#24354B',
  highlight: '#203450',
  success: '#66BB6A',
  successTint: '#17352A',
  warning: '#FFB74D',
  warningTint: '#3A2F1E',
  error: '#FF8A80',
  errorTint: '#42242B',
  shadow: 'rgba(0, 0, 0, 0.35)',
  actionShadow: 'rgba(0, 0, 0, 0.35)',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

function getOverlayColors(
  colors: Theme['colors'],
): Pick<MapColors, 'surface' | 'text' | 'pin' | 'onFill' | 'inactive' | 'success'> {
  const { surface, text, pin, onFill, neutralAvatar, success } = colors;
  return { surface, text, pin, onFill, inactive: neutralAvatar, success };
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  mapColors: {
    ...getOverlayColors(lightColors),
    land: '#F6F6F4',
    water: '#B5DCF3',
    park: '#D5EDD5',
    sand: '#F6EDD3',
    building: '#E9EAEC',
    minorRoad: '#DEE3E9',
    majorRoad: '#C6CFDB',
    label: '#7B8594',
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  mapColors: {
    ...getOverlayColors(darkColors),
    surface: BRAND_COLORS.navy,
    land: '#242F3E',
    water: '#17263C',
    park: '#233B3B',
    sand: '#35393D',
    building: '#2B3748',
    minorRoad: '#38414E',
    majorRoad: '#4A5668',
    label: '#8995A7',
  },
};
