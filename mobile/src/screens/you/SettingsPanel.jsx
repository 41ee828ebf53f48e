import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { WeeklyDuelRow } from '../../components/glance/WeeklyDuelRow.jsx';
import { ListRow, Panel, SegmentedControl } from '../../components/index.js';
import { LANGUAGES } from '../../locales/index.js';
import { changeSettings } from '../../store/account/record.js';
import { selectSettings } from '../../store/account/selectors.js';
import { selectPlatformsById } from '../../store/catalogue/selectors.js';
import { layout, space } from '../../theme/index.js';

/** The platforms' names if they fit in `room` letters, and otherwise how many there are. */
function describePlatforms(t, platformIds, platforms, room) {
  if (platformIds.length === 0) return t('you.platforms.none');
  const names = platformIds.map((id) => platforms[id]?.shortName);
  const list = names.join(', ');
  const fits = names.every(Boolean) && list.length <= room;
  return fits ? list : t('you.platforms.chosen', { count: names.length });
}

export function SettingsPanel({ onOpenPlatforms, style }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { locale, platformIds } = useSelector(selectSettings);
  const platforms = useSelector(selectPlatformsById);
  const isNarrow = useWindowDimensions().width < layout.narrow;

  return (
    <Panel flush style={style}>
      <View style={styles.language}>
        <ListRow icon="translate" label={t('you.language')} style={styles.label} />
        <SegmentedControl
          label={t('you.language')}
          options={LANGUAGES}
          value={locale}
          onChange={(chosen) => chosen !== locale && dispatch(changeSettings({ locale: chosen }))}
          style={styles.control}
        />
      </View>
      <ListRow
        icon="controller"
        label={t('you.platforms.title')}
        value={describePlatforms(t, platformIds, platforms, isNarrow ? 10 : 18)}
        onPress={onOpenPlatforms}
      />
      <WeeklyDuelRow />
    </Panel>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone the control drops to a line of its own, and fills it.
  language: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingTop: space.xs },
  label: { flexGrow: 99, paddingRight: 0 },
  control: { flexGrow: 1, marginHorizontal: space.md },
});
