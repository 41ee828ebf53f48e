import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Toast from 'react-native-toast-message';
import { layout, motion, useTheme } from '../../theme/index.js';
import { useBarClearance } from '../navigation/useBarClearance.js';
import { Notice } from './Notice.jsx';

/** Draws what `showToast` is given. It outlives any one account, so it takes no accent. */
export function ToastHost() {
  const { colors } = useTheme();
  const duration = useReducedMotion() ? 0 : motion.quick;
  const raised = {
    backgroundColor: colors.toast,
    boxShadow: `0 6px 24px ${colors.scrim}`,
  };

  function renderToast({ isVisible, hide, props: { kind, message, action } }) {
    // The library only moves a hidden toast off screen, where its button could still be reached.
    if (!isVisible) return null;
    const act = () => {
      hide();
      action.onPress();
    };
    return (
      <View style={styles.column}>
        <Notice
          testID="toast"
          kind={kind}
          message={message}
          action={action && { label: action.label, kind: 'quiet', onPress: act }}
          style={raised}
        />
      </View>
    );
  }

  return (
    <Toast
      config={{ laurel: renderToast }}
      position="bottom"
      bottomOffset={useBarClearance()}
      keyboardOffset={layout.bar + layout.gutter}
      animationConfig={{ type: 'timing', duration }}
    />
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: layout.column, paddingHorizontal: layout.gutter },
});
