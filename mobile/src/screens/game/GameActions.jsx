import { SERIES_MATCHES } from '@laurel/rules';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { RemoveGameDialog } from '../../components/games/RemoveGameDialog.jsx';
import { Button, ListRow, Panel } from '../../components/index.js';
import { record } from '../../store/account/record.js';
import { selectIsWaiting } from '../../store/account/selectors.js';

export function GameActions({ game, isOwned, position }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { recId } = useRoute().params;
  const isWaiting = useSelector((state) => selectIsWaiting(state, game.id));
  const [isRemoving, setIsRemoving] = useState(false);

  const listSource = isWaiting && !isOwned ? 'waiting' : 'search';
  const series = { gameId: game.id, source: recId ? 'discover' : listSource, recId };
  const placeLabel = isOwned ? t('game.place') : t('game.add');
  const waitingChange = isWaiting
    ? { type: 'unwait', gameId: game.id }
    : { type: 'wait', gameIds: [game.id] };

  return (
    <>
      <Button
        icon={isOwned ? 'sword-cross' : 'plus'}
        label={position ? t('game.rerank', { matches: SERIES_MATCHES }) : placeLabel}
        onPress={() => navigation.navigate('Series', series)}
      />
      <Panel flush>
        <ListRow
          icon={isWaiting ? 'bookmark' : 'bookmark-outline'}
          label={isWaiting ? t('game.stopWaiting') : t('common.addToWaiting')}
          chevron={false}
          onPress={() => dispatch(record(waitingChange))}
        />
        {isOwned && (
          <ListRow
            icon="trash-can-outline"
            tone="danger"
            label={t('game.remove')}
            chevron={false}
            onPress={() => setIsRemoving(true)}
          />
        )}
      </Panel>
      <RemoveGameDialog
        game={game}
        visible={isRemoving}
        onClose={() => setIsRemoving(false)}
        onRemoved={() => navigation.goBack()}
      />
    </>
  );
}
