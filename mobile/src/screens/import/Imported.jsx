import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  CoverShelf,
  Heading,
  Screen,
  StatTile,
  Text,
  TileRow,
  useAnnouncement,
} from '../../components/index.js';
import { space } from '../../theme/index.js';

/** What came in, and the way into its placements. */
export function Imported({ plan: { played, waiting }, navigation }) {
  const { t } = useTranslation();
  useAnnouncement(t('transfer.done.title'));
  const games = [...played, ...waiting].filter(({ coverImageId }) => coverImageId);
  const startPlacements = {
    icon: 'sword-cross',
    label: t('transfer.done.place'),
    onPress: () => navigation.replace('Series', { pending: true }),
  };
  const openWaitingList = {
    icon: 'bookmark',
    label: t('transfer.done.seeWaiting'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Waiting' }),
  };
  const footer = <Button {...(played.length > 0 ? startPlacements : openWaitingList)} />;

  return (
    <Screen scroll onBack={navigation.goBack} footer={footer}>
      <View style={styles.summary}>
        <CoverShelf games={games} />
        <Heading center>{t('transfer.done.title')}</Heading>
        <TileRow>
          {played.length > 0 && (
            <StatTile value={played.length} label={t('transfer.done.played')} />
          )}
          {waiting.length > 0 && (
            <StatTile value={waiting.length} label={t('transfer.done.waiting')} />
          )}
        </TileRow>
        {played.length > 0 && (
          <Text tone="muted" center>
            {t('transfer.done.message')}
          </Text>
        )}
      </View>
      <Button kind="text" label={t('transfer.done.later')} onPress={() => navigation.goBack()} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, justifyContent: 'center', gap: space.lg },
});
