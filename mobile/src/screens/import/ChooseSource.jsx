import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, Chip, CoverShelf, Panel, Screen, Text } from '../../components/index.js';
import { selectPool, selectPoolById } from '../../store/catalogue/selectors.js';
import { space } from '../../theme/index.js';

const TRACKERS = [
  'Backloggd',
  'Grouvee',
  'IGDB',
  'HowLongToBeat',
  'Playnite',
  'Backloggery',
  'Yamtrack',
];

export function ChooseSource({ problem, onPickFile, onPaste, onBack }) {
  const { t } = useTranslation();
  const { starterIds } = useSelector(selectPool);
  const pool = useSelector(selectPoolById);

  return (
    <Screen scroll title={t('transfer.import.title')} onBack={onBack}>
      <CoverShelf
        isLoading={starterIds.length === 0}
        games={starterIds.slice(0, 5).map((id) => pool[id])}
        style={styles.shelf}
      />
      <View style={styles.pitch}>
        <Text role="heading" aria-level={2} preset="figure" center>
          {t('transfer.import.heading')}
        </Text>
        <Text tone="muted" center>
          {t('transfer.import.pitch')}
        </Text>
      </View>
      {problem}
      <Button icon="file-document-outline" label={t('transfer.import.file')} onPress={onPickFile} />
      <Button
        kind="quiet"
        icon="clipboard-text-outline"
        label={t('transfer.paste.title')}
        onPress={onPaste}
      />
      <Panel style={styles.sources}>
        <Text role="heading" aria-level={2} preset="subtitle">
          {t('transfer.import.worksWith')}
        </Text>
        <View style={styles.trackers}>
          {TRACKERS.map((name) => (
            <Chip key={name} label={name} />
          ))}
        </View>
        <Text preset="caption" tone="muted">
          {t('transfer.import.spreadsheets')}
        </Text>
      </Panel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  shelf: { marginTop: space.lg },
  pitch: { gap: space.xs, marginVertical: space.sm },
  sources: { gap: space.md, marginTop: space.sm },
  trackers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
