import { FlashList } from '@shopify/flash-list';
import { selectionAsync } from 'expo-haptics';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { record } from '../../store/account/record.js';
import { gamesSeen } from '../../store/catalogue/games.js';
import { layout, space, useHasLargeText } from '../../theme/index.js';
import { Button } from '../controls/Button.jsx';
import { EmptyState } from '../feedback/EmptyState.jsx';
import { Screen } from '../navigation/Screen.jsx';
import { useBarClearance } from '../navigation/useBarClearance.js';
import { useColumnWidth } from '../navigation/useColumnWidth.js';
import { PickSkeleton } from './PickSkeleton.jsx';
import { PickTile } from './PickTile.jsx';
import { useStarterGames } from './useStarterGames.js';

const PAGE = 60;
/** A tile keeps this much room for its ring, so the grid is wider by it and the art lines up. */
const RING_ROOM = 7;
const WIDEST_LIST_COVER = 140;

/**
 * A whole screen for ticking well-known games, which adds them in the order tapped.
 * @param {object} props Those of `Screen`, and:
 * @param {'onboarding' | 'addMore'} props.source
 * @param {number} props.minimum How many picks it takes to go on.
 * @param {(count: number) => string} props.labelFor The button's words, once there are enough.
 */
export function GamePicker({ source, minimum, labelFor, onAdded, ...screenProps }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { games, problem, isLoading, retry } = useStarterGames();
  const [picks, setPicks] = useState([]);
  const [limit, setLimit] = useState(PAGE);
  const shown = useMemo(() => games.slice(0, limit), [games, limit]);
  const columnCount = useHasLargeText() ? 2 : 3;
  const coverSize = useColumnWidth() / columnCount > WIDEST_LIST_COVER ? 'full' : 'list';
  const padding = {
    paddingHorizontal: layout.gutter - RING_ROOM,
    paddingBottom: useBarClearance(),
  };
  const missing = minimum - picks.length;

  const toggle = useCallback((game) => {
    selectionAsync();
    setPicks((before) => {
      const others = before.filter(({ id }) => id !== game.id);
      return others.length < before.length ? others : [...before, game];
    });
  }, []);

  function add() {
    dispatch(gamesSeen(picks));
    const [{ reason }] = dispatch(
      record({ type: 'add', gameIds: picks.map(({ id }) => id), source }),
    );
    if (reason !== 'collection_full') onAdded();
  }

  if (problem) {
    const isExhausted = problem === 'exhausted';
    return (
      <Screen scroll {...screenProps}>
        <EmptyState
          icon={isExhausted ? 'trophy' : 'cloud-off-outline'}
          title={t(`onboarding.${problem}.title`)}
          message={t(`onboarding.${problem}.message`)}
        >
          {!isExhausted && (
            <Button icon="refresh" label={t('common.retry')} busy={isLoading} onPress={retry} />
          )}
        </EmptyState>
      </Screen>
    );
  }
  if (games.length === 0) {
    return (
      <Screen flush {...screenProps}>
        <PickSkeleton style={padding} />
      </Screen>
    );
  }

  const promptKey = picks.length > 0 ? 'onboarding.pickMore' : 'onboarding.pickFirst';
  const footer = (
    <Button
      kind={missing > 0 ? 'quiet' : 'gradient'}
      disabled={missing > 0}
      label={missing > 0 ? t(promptKey, { count: missing }) : labelFor(picks.length)}
      onPress={add}
    />
  );
  const showMore = (
    <Button
      kind="quiet"
      icon="chevron-down"
      label={t('onboarding.showMore')}
      onPress={() => setLimit(limit + PAGE)}
      style={styles.showMore}
    />
  );

  return (
    <Screen flush footer={footer} {...screenProps}>
      <FlashList
        testID="pick-grid"
        data={shown}
        numColumns={columnCount}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item }) => (
          <PickTile
            game={item}
            order={picks.findIndex(({ id }) => id === item.id) + 1}
            coverSize={coverSize}
            onToggle={toggle}
          />
        )}
        ListFooterComponent={limit < games.length ? showMore : null}
        contentContainerStyle={padding}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  showMore: { alignSelf: 'center', marginTop: space.sm },
});
