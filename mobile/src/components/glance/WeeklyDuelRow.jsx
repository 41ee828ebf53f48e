import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../controls/ListRow.jsx';
import { Switch } from '../controls/Switch.jsx';
import { useWeeklyDuel } from './useWeeklyDuel.js';

/** The weekly duel's switch, for a flush `Panel`, with the way out of a denied permission. */
export function WeeklyDuelRow({ style }) {
  const { t } = useTranslation();
  const { isWanted, permission, setWanted, openSettings } = useWeeklyDuel();
  const isDenied = permission === 'denied';
  const isOn = isWanted && (permission ?? 'granted') === 'granted';

  return (
    <View style={style}>
      <ListRow
        icon={isDenied ? 'bell-off-outline' : 'bell'}
        label={t('glance.weekly.name')}
        caption={isDenied && t('glance.weekly.blocked')}
        value={isDenied ? null : t('glance.weekly.time')}
        trailing={<Switch label={t('glance.weekly.name')} value={isOn} onValueChange={setWanted} />}
      />
      {isDenied && (
        <ListRow
          icon="cog"
          tone="accent"
          label={t('glance.weekly.allow')}
          onPress={() => setWanted(true).then(openSettings)}
        />
      )}
    </View>
  );
}
