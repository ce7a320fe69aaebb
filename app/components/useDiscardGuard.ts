import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useOverlays } from './overlays/OverlayContext';

/** Asks before the screen closes with unsaved input. Call the result once the input is saved. */
export function useDiscardGuard(hasUnsavedInput: boolean, isSaving: boolean): () => void {
  const navigation = useNavigation();
  const { showConfirmation, showToast } = useOverlays();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedInput || isSaving, ({ data: { action } }) => {
    if (isSaved.current) return navigation.dispatch(action);
    // A request in flight cannot be discarded.
    if (isSaving) return showToast('Still saving. One moment…');
    showConfirmation({
      icon: 'create',
      title: 'Discard changes?',
      message: 'What you entered here will be lost.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
      onConfirm: () => navigation.dispatch(action),
    });
  });

  return () => {
    isSaved.current = true;
  };
}
