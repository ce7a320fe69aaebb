import { useIsMutating } from '@tanstack/react-query';
import {
  createContext,
  useCallback,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';

import {
  CONFIRMATION_MUTATION_KEY,
  ConfirmationDialog,
  type Confirmation,
} from './ConfirmationDialog';
import { ModalFrame } from './frames';
import { MenuSheet, type Menu } from './MenuSheet';
import { Toast } from './Toast';
import { getErrorText } from '../../errors/getErrorText';
import { useRequiredContext } from '../../useRequiredContext';

interface Overlays {
  showMenu: (menu: Menu) => void;
  showConfirmation: (confirmation: Confirmation) => void;
  showToast: (text: string) => void;
  showError: (error: Error) => void;
}

const OverlayContext = createContext<Overlays | undefined>(undefined);

/** Menus and dialogs share one modal, because iOS cannot present one while another closes. */
export function OverlayProvider({ children }: PropsWithChildren): ReactNode {
  const [content, setContent] = useState<Menu | Confirmation>();
  const [toastText, setToastText] = useState<string>();
  const isConfirming = useIsMutating({ mutationKey: CONFIRMATION_MUTATION_KEY }) > 0;
  const hideToast = useCallback(() => setToastText(undefined), []);

  const overlays = useMemo((): Overlays => {
    function showModal(modalContent: Menu | Confirmation): void {
      Keyboard.dismiss();
      setContent(modalContent);
    }
    return {
      showMenu: showModal,
      showConfirmation: showModal,
      showToast: setToastText,
      showError: (error) => setToastText(getErrorText(error)),
    };
  }, []);

  function closeModal(): void {
    setContent(undefined);
  }

  /** A confirmed request cannot be withdrawn, so its dialog stays to show the result. */
  function dismissModal(): void {
    if (!isConfirming) closeModal();
  }

  return (
    <OverlayContext value={overlays}>
      {children}
      {toastText && <Toast text={toastText} onExpire={hideToast} />}
      {content && (
        <ModalFrame label={content.title} onDismiss={dismissModal}>
          {'items' in content ? (
            <MenuSheet {...content} onClose={closeModal} />
          ) : (
            <ConfirmationDialog {...content} onClose={closeModal} />
          )}
        </ModalFrame>
      )}
    </OverlayContext>
  );
}

export function useOverlays(): Overlays {
  return useRequiredContext(OverlayContext);
}
