import { createContext, useState } from 'react';
import { Modal } from 'react-native';

/** Takes the `{label, onClose}` of the sheet or dialog on show. Null outside a host. */
export const ModalHostContext = createContext(null);

/**
 * The system's modal, rather than Paper's, which neither holds the keyboard's focus nor closes on
 * Escape. Sheets and dialogs that follow one another must share one: iOS may refuse to present a
 * modal while another leaves, and of two that close together it leaves one blocking the screen.
 */
export function ModalHost({ children }) {
  const [shown, setShown] = useState({});
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={shown.label}
      onRequestClose={shown.onClose}
    >
      <ModalHostContext value={setShown}>{children}</ModalHostContext>
    </Modal>
  );
}
