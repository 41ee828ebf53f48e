import { SERIES_MATCHES } from '@laurel/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Cover, ListRow, ModalHost, RemoveGameDialog, Sheet } from '../../components/index.js';
import { showToast } from '../../services/toast.js';
import { record } from '../../store/account/record.js';
import { selectIsWaiting } from '../../store/account/selectors.js';

/** What a long press on a ranked game offers. */
export function RowActions({ row: { game, gameId, position }, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { navigate } = useNavigation();
  const isWaiting = useSelector((state) => selectIsWaiting(state, gameId));
  const [isRemoving, setRemoving] = useState(false);

  function goTo(screen) {
    onClose();
    navigate(screen, { gameId });
  }

  function addToWaiting() {
    onClose();
    const [{ status }] = dispatch(record({ type: 'wait', gameIds: [gameId] }));
    if (status === 'applied')
      showToast({ kind: 'success', message: t('ranking.actions.waiting', { name: game.name }) });
  }

  const actions = (
    <Sheet
      visible
      flush
      title={game.name}
      caption={t('common.position', { position })}
      leading={<Cover game={game} width={48} />}
      onClose={onClose}
    >
      <ListRow
        icon="sword-cross"
        label={t('game.rerank', { matches: SERIES_MATCHES })}
        onPress={() => goTo('Series')}
      />
      <ListRow
        icon="information-outline"
        label={t('ranking.actions.details')}
        onPress={() => goTo('Game')}
      />
      {!isWaiting && (
        <ListRow
          icon="bookmark-outline"
          label={t('common.addToWaiting')}
          chevron={false}
          onPress={addToWaiting}
        />
      )}
      <ListRow
        icon="trash-can-outline"
        tone="danger"
        label={t('game.remove')}
        chevron={false}
        onPress={() => setRemoving(true)}
      />
    </Sheet>
  );
  const question = (
    <RemoveGameDialog game={game} visible onClose={() => setRemoving(false)} onRemoved={onClose} />
  );

  return <ModalHost>{isRemoving ? question : actions}</ModalHost>;
}
