import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  CoverShelf,
  Heading,
  Screen,
  StatTile,
  Text,
  useAnnouncement,
} from '../../components/index.js';
import { space } from '../../theme/index.js';

/** What came in, and the way into its placements. */
export function Imported({ plan: { played, waiting }, navigation }) {
  const { t } = useTranslation();
  useAnnouncement(t('transfer.done.title'));
  const games = [...played, ...waiting].filter(({ coverImageId }) => coverImageId);

  return (
    <Screen scroll onBack={navigation.goBack}>
      <View style={styles.summary}>
        <CoverShelf games={games} />
        <Heading center>{t('transfer.done.title')}</Heading>
        <View style={styles.tiles}>
          {played.length > 0 && (
            <StatTile value={played.length} label={t('transfer.done.played')} />
          )}
          {waiting.length > 0 && (
            <StatTile value={waiting.length} label={t('transfer.done.waiting')} />
          )}
        </View>
        {played.length > 0 && (
          <Text tone="muted" center>
            {t('transfer.done.message')}
          </Text>
        )}
      </View>
      {played.length > 0 ? (
        <Button
          icon="sword-cross"
          label={t('transfer.done.place')}
          onPress={() => navigation.replace('Series', { pending: true })}
        />
      ) : (
        <Button
          icon="bookmark"
          label={t('transfer.done.seeWaiting')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Waiting' })}
        />
      )}
      <Button kind="quiet" label={t('transfer.done.later')} onPress={() => navigation.goBack()} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, justifyContent: 'center', gap: space.lg, paddingBottom: space.lg },
  tiles: { flexDirection: 'row', gap: space.sm },
});
