import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { AppText } from './AppText';
import { createStylesHook } from '../theme/ThemeContext';

export const CARD_PADDING = 15;
export const CARD_RADIUS = 15;

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} style={[useStyles().card, style]} />;
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** A card of rows with a line between each two. */
export function ListCard({ children }: PropsWithChildren): ReactNode {
  return (
    <Card style={useStyles().list}>
      {Children.map(Children.toArray(children), (child, index) => (
        <>
          {index > 0 && <Divider />}
          {child}
        </>
      ))}
    </Card>
  );
}

export function SectionTitle({ children }: PropsWithChildren): ReactNode {
  return (
    <AppText
      role="heading"
      variant="secondaryStrong"
      color="secondaryText"
      style={useStyles().sectionTitle}
    >
      {children}
    </AppText>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  list: { paddingHorizontal: CARD_PADDING },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
  sectionTitle: { marginTop: 8, marginLeft: 4 },
}));
