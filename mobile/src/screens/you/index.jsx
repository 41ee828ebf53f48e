import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { ListRow, Panel, Screen, StatTile, SyncStatus, TileRow } from '../../components/index.js';
import { formatNumber } from '../../locales/index.js';
import { PROVIDER_NAMES } from '../../services/signIn.js';
import {
  selectAccount,
  selectGameCount,
  selectMeasuredCount,
} from '../../store/account/selectors.js';
import { useSession } from '../../store/session/SessionProvider.jsx';
import { space } from '../../theme/index.js';
import { AccentPanel } from './AccentPanel.jsx';
import { AccountPanel } from './AccountPanel.jsx';
import { SettingsPanel } from './SettingsPanel.jsx';

function describeSession(t, { provider, name }) {
  if (provider === 'anonymous') return t('you.anonymous');
  const details = { name, provider: PROVIDER_NAMES[provider] };
  return name ? t('you.signedInAs', details) : t('you.signedIn', details);
}

export function YouScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const { session } = useSession();
  const games = useSelector(selectGameCount);
  const duels = useSelector((state) => selectAccount(state).duelCount);
  const notMeasured = games - useSelector(selectMeasuredCount);
  const open = (route) => () => navigation.navigate(route);

  return (
    <Screen scroll title={t('common.tabs.you')} subtitle={describeSession(t, session)}>
      <TileRow style={styles.tiles}>
        <StatTile testID="game-count" value={games} label={t('you.games', { count: games })} />
        <StatTile testID="duel-count" value={duels} label={t('you.duels', { count: duels })} />
        <StatTile value={notMeasured} label={t('you.notMeasured')} />
      </TileRow>
      <AccentPanel />
      <SettingsPanel onOpenPlatforms={open('Platforms')} />
      <SyncStatus />
      <Panel flush>
        <ListRow
          icon="scale-balance"
          label={t('you.gamesNotMeasured')}
          value={formatNumber(notMeasured, i18n.language)}
          onPress={open('NotMeasured')}
        />
        <ListRow icon="download" label={t('you.import')} onPress={open('Import')} />
        <ListRow icon="upload" label={t('you.export')} onPress={open('Export')} />
        <ListRow icon="information-outline" label={t('you.about.title')} onPress={open('About')} />
      </Panel>
      <AccountPanel />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { marginTop: space.xs },
});
