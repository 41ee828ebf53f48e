import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  CoverShelf,
  ProgressBar,
  Screen,
  Text,
  useAnnouncement,
} from '../../components/index.js';
import { space } from '../../theme/index.js';

/** `total` is 0 until the server has read the file. */
export function Matching({ rows, total, onCancel }) {
  const { t } = useTranslation();
  const title = t('transfer.matching.title');
  useAnnouncement(title);
  const found = rows.flatMap(({ match }) => (match?.coverImageId ? match : []));

  return (
    <Screen scroll title={t('transfer.import.title')} onBack={onCancel}>
      <View style={styles.progress}>
        <CoverShelf isLoading games={found} style={styles.shelf} />
        <Text role="heading" aria-level={2} preset="figure" center>
          {title}
        </Text>
        <ProgressBar label={title} value={rows.length} max={total} />
        <Text tone="muted" center>
          {total > 0
            ? t('transfer.matching.progress', { done: rows.length, total })
            : t('transfer.matching.reading')}
        </Text>
      </View>
      <Button kind="quiet" label={t('common.cancel')} onPress={onCancel} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, justifyContent: 'center', gap: space.md, paddingBottom: space.xl },
  shelf: { marginBottom: space.md },
});
