import Toast from 'react-native-toast-message';

const READING_MS = 4000;
const ACTING_MS = 7000;

/**
 * Shows a short message above the tab bar, in place of any other.
 * @param {object} toast
 * @param {'info' | 'success' | 'warning' | 'error'} [toast.kind]
 * @param {string} toast.message Already translated.
 * @param {{label: string, onPress: () => void}} [toast.action] Such as Undo.
 */
export function showToast({ kind = 'info', message, action }) {
  Toast.show({
    type: 'laurel',
    props: { kind, message, action },
    visibilityTime: action ? ACTING_MS : READING_MS,
  });
}

export function hideToast() {
  Toast.hide();
}
