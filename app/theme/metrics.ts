import { StyleSheet } from 'react-native';

export const SCREEN_MARGIN = 15;
export const TOUCH_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 56;
export const CONTROL_RADIUS = 16;
export const SHEET_RADIUS = 20;
export const MAP_BUTTON_SIZE = 52;

export const typography = StyleSheet.create({
  display: { fontSize: 28, fontWeight: '700' },
  title: { fontSize: 22, fontWeight: '700' },
  heading: { fontSize: 20, fontWeight: '700' },
  subheading: { fontSize: 18, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 19 },
  secondaryStrong: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16 },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
});
