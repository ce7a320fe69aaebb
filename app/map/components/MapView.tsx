import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapContent } from '../../../map-page/protocol';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Fill } from '../../components/layout';
import { useServices } from '../../ServicesContext';
import { useTheme } from '../../theme/ThemeContext';
import { useMapBridge, type MapListeners } from '../hooks/useMapBridge';

interface MapViewProps extends MapContent, MapListeners {
  /** Lets touches through to the screen behind the map. */
  isStatic?: boolean;
}

export function MapView(props: MapViewProps): ReactNode {
  const { isStatic, onGesture, onCameraChange, onPress, ...content } = props;
  const { device, region } = useServices();
  const colors = useTheme().mapColors;
  const scene = { ...content, colors, region, isMotionReduced: useReducedMotion() };
  const { pageState, hostProps, reloadPage } = useMapBridge(scene, {
    onGesture,
    onCameraChange,
    onPress,
  });
  const landStyle = { backgroundColor: colors.land };

  return (
    <View style={[StyleSheet.absoluteFill, landStyle]}>
      {pageState !== 'failed' && (
        <Fill style={isStatic && styles.static}>
          <device.MapHost {...hostProps} />
        </Fill>
      )}
      <View style={[StyleSheet.absoluteFill, styles.overlay, content.insets]}>
        {pageState === 'loading' && (
          <ActivityIndicator aria-label="Loading map" color={colors.label} />
        )}
        {pageState === 'failed' && (
          <>
            <AppText variant="secondary">The map couldn’t be drawn.</AppText>
            <Button label="Reload map" variant="tinted" isCompact onPress={reloadPage} />
          </>
        )}
        <AppText variant="caption" allowFontScaling={false} style={[styles.credit, landStyle]}>
          © OpenStreetMap contributors
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  static: { pointerEvents: 'none' },
  overlay: { alignItems: 'center', justifyContent: 'center', gap: 6, pointerEvents: 'box-none' },
  credit: {
    position: 'absolute',
    right: 14,
    bottom: 0,
    paddingHorizontal: 4,
    borderRadius: 4,
    fontSize: 10,
    lineHeight: 12,
  },
});
