import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button, EmptyState, Screen } from '../../components/index.js';
import { changeSettings } from '../../store/account/record.js';
import { selectSettings } from '../../store/account/selectors.js';
import { refreshPool } from '../../store/catalogue/pool.js';
import { selectPool } from '../../store/catalogue/selectors.js';
import { MakerGroup } from './MakerGroup.jsx';

const MAKERS = ['nintendo', 'playstation', 'xbox', 'computer', 'mobile', 'sega', 'other'];

/** Ticks the systems that the player owns. Each tick is saved as it is made. */
export function PlatformsScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { platforms, status } = useSelector(selectPool);
  const ownedIds = useSelector(selectSettings).platformIds;
  const frame = { title: t('platforms.title'), onBack: navigation.goBack };

  if (platforms.length === 0) {
    return (
      <Screen scroll {...frame}>
        <EmptyState
          icon="controller"
          title={t('platforms.missing')}
          message={t('platforms.missingMessage')}
        >
          <Button
            icon="refresh"
            label={t('common.retry')}
            busy={status === 'loading'}
            onPress={() => dispatch(refreshPool())}
          />
        </EmptyState>
      </Screen>
    );
  }

  function toggle(id) {
    const platformIds = ownedIds.includes(id)
      ? ownedIds.filter((other) => other !== id)
      : [...ownedIds, id];
    dispatch(changeSettings({ platformIds }));
  }

  return (
    <Screen
      scroll
      {...frame}
      subtitle={t('platforms.subtitle')}
      footer={<Button icon="check" label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      {MAKERS.map((maker) => (
        <MakerGroup
          key={maker}
          title={t(`platforms.makers.${maker}`)}
          platforms={platforms.filter((platform) => platform.maker === maker)}
          ownedIds={ownedIds}
          onToggle={toggle}
        />
      ))}
    </Screen>
  );
}
