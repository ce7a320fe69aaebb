import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Chip } from '../../components/Chip';
import { Row } from '../../components/layout';
import { useServices } from '../../ServicesContext';

const OPTIONS = [
  { appearance: 'system', label: 'System', icon: 'contrast' },
  { appearance: 'light', label: 'Light', icon: 'sunny' },
  { appearance: 'dark', label: 'Dark', icon: 'moon' },
] as const;

export function AppearanceChoice(): ReactNode {
  const { devicePreferences } = useServices();
  const currentAppearance = useStore(devicePreferences.store, (state) => state.appearance);
  return (
    <Row role="radiogroup" aria-label="Appearance" gap={6} isWrapping>
      {OPTIONS.map(({ appearance, ...chipProps }) => (
        <Chip
          key={appearance}
          {...chipProps}
          isSelected={appearance === currentAppearance}
          onPress={() => devicePreferences.updateState({ appearance })}
        />
      ))}
    </Row>
  );
}
