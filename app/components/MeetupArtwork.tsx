import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { AVATAR_COLORS } from '../../domain/user';
import { useTheme } from '../theme/ThemeContext';

const GRID_ROTATION = -14;
const BLOCK_SIZE = 44;
const STREET_OFFSETS = Array.from({ length: 9 }, (_, index) => (index - 4) * BLOCK_SIZE);
const STREETS_PATH = STREET_OFFSETS.map((offset) => `M${offset} -220V220M-220 ${offset}H220`).join(
  '',
);
const PIN_PATH = 'M0 0C-10 -14 -28 -28 -28 -48A28 28 0 1 1 28 -48C28 -28 10 -14 0 0Z';
const SHOULDERS_PATH = 'M-11 13A11 10 0 0 1 11 13A20 20 0 0 1 -11 13Z';

const TRAVELERS = [
  { x: -132, y: -88, route: 'M-132 -88H-88V0H0', color: AVATAR_COLORS.Pink },
  { x: 132, y: -132, route: 'M132 -132V-44H88V0H0', color: AVATAR_COLORS.Purple },
  { x: -88, y: 132, route: 'M-88 132V88H0V0', color: AVATAR_COLORS.Teal },
  { x: 110, y: 88, route: 'M110 88H44V0H0', color: AVATAR_COLORS.Orange },
];

/** Four friends following the streets to one pin. */
export function MeetupArtwork(): ReactNode {
  const { colors } = useTheme();
  const white = colors.onFill;
  return (
    <Svg width="100%" height="100%" viewBox="-195 -200 380 400" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id="streets" cx={0} cy={0} r={205} gradientUnits="userSpaceOnUse">
          <Stop offset={0.5} stopColor={white} stopOpacity={0.18} />
          <Stop offset={1} stopColor={white} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle r={150} fill={white} opacity={0.05} />
      <Circle r={84} fill={white} opacity={0.08} />
      <G transform={`rotate(${GRID_ROTATION})`}>
        <Path d={STREETS_PATH} stroke="url(#streets)" strokeWidth={4} />
        {TRAVELERS.map(({ x, y, route, color }) => (
          <G key={color}>
            <Path d={route} fill="none" stroke={white} strokeWidth={4} strokeLinejoin="round" />
            <G transform={`translate(${x} ${y}) rotate(${-GRID_ROTATION})`}>
              <Circle r={23} fill={color} stroke={white} strokeWidth={4} />
              <Circle cy={-6} r={6.5} fill={white} />
              <Path d={SHOULDERS_PATH} fill={white} />
            </G>
          </G>
        ))}
      </G>
      <Circle r={9} fill={white} />
      <Path d={PIN_PATH} fill={colors.pin} stroke={white} strokeWidth={4} strokeLinejoin="round" />
      <Circle cy={-48} r={16} fill={white} />
      <Path
        d="M0 -58V-48L7 -44"
        fill="none"
        stroke={colors.action}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
