import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Text } from '../../components/index.js';
import { space } from '../../theme/index.js';
import { asWritten } from './asWritten.js';

/** A row that has no sure game, with the way to look for one. */
export function RowTitle({ row, onSearch }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.title}>
        <Text preset="subtitle" numberOfLines={3}>
          {asWritten(row)}
        </Text>
        <Text preset="caption" tone="muted">
          {t(`transfer.fate.${row.shelf}`)}
        </Text>
      </View>
      <Button
        compact
        kind="text"
        icon="magnify"
        label={t('transfer.editor.search')}
        aria-label={t('transfer.review.searchFor', { title: row.title })}
        onPress={onSearch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg, paddingRight: 2 },
  title: { flex: 1, marginVertical: space.sm },
});
