import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useDispatch } from 'react-redux';
import { GameRow, IconButton, Tag, useFocusedSelector } from '../../components/index.js';
import { showToast } from '../../services/toast.js';
import { record } from '../../store/account/record.js';
import { selectEntry, selectIsWaiting, selectPosition } from '../../store/account/selectors.js';
import { layout, space } from '../../theme/index.js';
import { AddButton } from './AddButton.jsx';

/** A game to open, add or keep for later. `onChosen` is called before any of the three. */
export function ResultRow({ game, caption, onChosen }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const dispatch = useDispatch();
  const { width, fontScale } = useWindowDimensions();
  const isTight = width / fontScale < layout.narrow;
  const { id: gameId } = game;
  const isOwned = useFocusedSelector((state) => Boolean(selectEntry(state, gameId)));
  const position = useFocusedSelector((state) => selectPosition(state, gameId));
  const isWaiting = useFocusedSelector((state) => selectIsWaiting(state, gameId));

  const name = caption ? `${game.name}, ${caption}` : game.name;
  const standing = position ? t('common.position', { position }) : t('search.notMeasured');

  function open(screen, params) {
    onChosen(game);
    navigate(screen, { gameId, ...params });
  }

  function toggleWaiting() {
    onChosen(game);
    const event = isWaiting ? { type: 'unwait', gameId } : { type: 'wait', gameIds: [gameId] };
    const [{ status }] = dispatch(record(event));
    if (status !== 'applied') return;
    showToast({ kind: 'success', message: t(`search.done.${event.type}`, { name: game.name }) });
  }

  const actions = (
    <>
      <IconButton
        icon={isWaiting ? 'bookmark' : 'bookmark-outline'}
        tone={isWaiting ? 'accent' : 'default'}
        label={isWaiting ? t('search.unwait', { name }) : t('search.wait', { name })}
        onPress={toggleWaiting}
      />
      <AddButton
        iconOnly={isTight}
        aria-label={t('search.add', { name })}
        onPress={() => open('Series', { source: 'search' })}
      />
    </>
  );

  return (
    <GameRow
      testID="search-row"
      aria-label={isOwned ? `${name}, ${standing}` : name}
      game={game}
      caption={caption}
      // An edition differs from its game only at the end of a long title.
      nameLines={8}
      coverWidth={isTight ? 48 : 56}
      tag={isOwned && !position && standing}
      trailing={position && <Tag tone="accent" label={standing} />}
      actions={!isOwned && actions}
      onPress={() => open('Game')}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: space.sm },
});
