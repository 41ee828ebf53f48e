import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { space, typeScale } from '../../theme/index.js';
import { Button } from '../controls/Button.jsx';
import { Text } from '../text/Text.jsx';
import { Overlay } from './Overlay.jsx';

/** Asks before something that is hard to take back. Children are further buttons. */
export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  danger,
  busy,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useTranslation();
  const cancel = () => busy || onCancel();
  return (
    <Overlay visible={visible} label={title} placement="center" maxWidth={360} onClose={cancel}>
      <ScrollView alwaysBounceVertical={false}>
        {/* Takes the initial keyboard focus, so that a repeated Enter cannot confirm. */}
        <View tabIndex={0} style={styles.header}>
          <Dialog.Title maxFontSizeMultiplier={1.5} style={styles.title}>
            {title}
          </Dialog.Title>
        </View>
        <Dialog.Content>
          <Text tone="muted" maxFontSizeMultiplier={1.5}>
            {message}
          </Text>
          <View style={styles.actions}>
            <Button
              kind={danger ? 'danger' : 'gradient'}
              label={confirmLabel}
              busy={busy}
              onPress={onConfirm}
            />
            {children}
            <Button
              kind="quiet"
              label={cancelLabel ?? t('common.cancel')}
              disabled={busy}
              onPress={cancel}
            />
          </View>
        </Dialog.Content>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: { margin: space.xl, marginBottom: space.sm },
  title: {
    ...typeScale.title,
    fontSize: 21,
    lineHeight: 27,
    marginTop: 0,
    marginBottom: 0,
    marginHorizontal: 0,
  },
  actions: { gap: space.sm, marginTop: space.xl },
});
