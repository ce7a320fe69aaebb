import BottomSheet, { BottomSheetScrollView, useBottomSheet } from '@gorhom/bottom-sheet';
import { useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Touchable } from '../../components/Touchable';
import { MAP_BUTTON_SIZE, SHEET_RADIUS } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeContext';

const COLLAPSED_HEIGHT = 88;
/** On a small phone, the half-open sheet yields so that the map stays useful. */
const MIN_MAP_HEIGHT = 350;
const SNAP_POINT_COUNT = 3;
const HALF_INDEX = 1;

interface MapSheetProps extends PropsWithChildren {
  snapPoints: number[];
  index: number;
  onChange: (index: number) => void;
}

interface MapSheetState {
  sheetProps: MapSheetProps;
  /** The height that the camera keeps clear. The expanded sheet hides the map, which then rests. */
  coveredHeight: number;
  revealMap: () => void;
}

export function useMapSheet(): MapSheetState {
  const { height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(HALF_INDEX);
  const collapsedHeight =
    COLLAPSED_HEIGHT * Math.min(useWindowDimensions().fontScale, 1.5) + insets.bottom;
  const halfHeight = Math.max(
    2 * COLLAPSED_HEIGHT,
    Math.min(Math.round(height / 2), height - MIN_MAP_HEIGHT),
  );
  const expandedHeight = height - insets.top - MAP_BUTTON_SIZE - 20;
  return {
    sheetProps: {
      snapPoints: [collapsedHeight, halfHeight, expandedHeight],
      index,
      onChange: setIndex,
    },
    coveredHeight: index < HALF_INDEX ? collapsedHeight : halfHeight,
    revealMap: () => setIndex((currentIndex) => Math.min(currentIndex, HALF_INDEX)),
  };
}

/** Tapping steps through the snap points, for people who cannot drag. */
function SheetHandle(): ReactNode {
  const styles = useStyles();
  const { animatedIndex, snapToIndex } = useBottomSheet();
  const indexAtTouch = useRef<number>(undefined);

  function snapToNextPoint(): void {
    const index = animatedIndex.get();
    // The handle follows a drag, so a drag ends on it like a tap.
    const wasDragged = (indexAtTouch.current ?? index) !== index;
    indexAtTouch.current = undefined;
    if (!wasDragged) snapToIndex((Math.round(index) + 1) % SNAP_POINT_COUNT);
  }

  return (
    <Touchable
      label="Resize list"
      onPointerDown={() => (indexAtTouch.current = animatedIndex.get())}
      onPress={snapToNextPoint}
      style={styles.handle}
    >
      <View style={styles.handleBar} />
    </Touchable>
  );
}

function SheetBackground({ style }: Pick<ViewProps, 'style'>): ReactNode {
  return <View testID="sheet" style={[style, useStyles().background]} />;
}

export function MapSheet({ children, ...sheetProps }: MapSheetProps): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + 12;
  const [hasHeight, setHasHeight] = useState(true);

  // A covered screen may be laid out with no height, which would make the sheet lose its index.
  return (
    <View
      onLayout={({ nativeEvent }) => setHasHeight(nativeEvent.layout.height > 0)}
      style={[StyleSheet.absoluteFill, useStyles().container]}
    >
      {hasHeight && (
        <BottomSheet
          {...sheetProps}
          enableDynamicSizing={false}
          animateOnMount={false}
          handleComponent={SheetHandle}
          backgroundComponent={SheetBackground}
          // By default the whole sheet is one adjustable element, which hides its rows from VoiceOver.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
        >
          <BottomSheetScrollView contentContainerStyle={{ paddingBottom }}>
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: SHEET_RADIUS,
    borderTopRightRadius: SHEET_RADIUS,
    backgroundColor: colors.surface,
    boxShadow: `0 -3px 14px ${colors.shadow}`,
  },
  // The touch target reaches above the sheet, so that the handle itself stays slim.
  handle: { alignSelf: 'center', justifyContent: 'flex-end', marginTop: -24, padding: 7 },
  handleBar: { width: 38, height: 5, borderRadius: 3, backgroundColor: colors.border },
}));
