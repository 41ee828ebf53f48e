import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme/index.js';
import { IconButton } from '../controls/IconButton.jsx';
import { Text } from '../text/Text.jsx';
import { Overlay } from './Overlay.jsx';

/** Rises from the bottom with choices. `flush` suits `ListRow`s; `leading` goes before the title. */
export function Sheet({ visible, title, caption, leading, flush, onClose, children }) {
  const { t } = useTranslation();
  return (
    <Overlay
      visible={visible}
      label={title}
      placement="flex-end"
      maxWidth={layout.column}
      onClose={onClose}
    >
      <View style={styles.header}>
        {leading}
        <View style={styles.words}>
          <Text
            role="heading"
            aria-level={2}
            preset="title"
            numberOfLines={3}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </Text>
          {Boolean(caption) && (
            <Text preset="caption" tone="muted" maxFontSizeMultiplier={1.5}>
              {caption}
            </Text>
          )}
        </View>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={flush ? styles.flush : styles.padded}
      >
        {children}
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    paddingRight: space.sm,
    paddingBottom: space.sm,
  },
  words: { flex: 1, gap: 2 },
  flush: { paddingBottom: space.md },
  padded: { gap: space.md, padding: space.lg, paddingTop: 0 },
});
