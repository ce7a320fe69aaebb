/** Shared by the app's theme, the native configuration, the icons and the web pages. */
export const BRAND_COLORS = {
  primary: '#3A8DFF',
  action: '#1A6FE0',
  pin: '#FF8F00',
  navy: '#121C2B',
  white: '#FFFFFF',
} as const;
