import { SERIES_MATCHES } from '@laurel/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text, useAnnouncement } from '../../components/index.js';
import { radius, space, useTheme, withAlpha } from '../../theme/index.js';

const MATCHES = Array.from({ length: SERIES_MATCHES }, (_, index) => index);

/** The top of a series: close, its title, undo, and a segment for each match. */
export function SeriesBar({ title, played, onClose, onUndo }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useAnnouncement(title);

  function colorOf(match) {
    if (match < played) return colors.primary;
    return match === played ? withAlpha(colors.primary, 0.5) : colors.border;
  }

  return (
    <View style={styles.bar}>
      <View style={styles.controls}>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        <Text preset="subtitle" center maxFontSizeMultiplier={1.5} style={styles.title}>
          {title}
        </Text>
        <IconButton icon="undo" label={t('common.undo')} disabled={played === 0} onPress={onUndo} />
      </View>
      <View aria-hidden style={styles.segments}>
        {MATCHES.map((match) => (
          <View key={match} style={[styles.segment, { backgroundColor: colorOf(match) }]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.sm },
  controls: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -space.sm },
  title: { flex: 1 },
  segments: { flexDirection: 'row', gap: 6 },
  segment: { flex: 1, height: 6, borderRadius: radius.pill },
});
