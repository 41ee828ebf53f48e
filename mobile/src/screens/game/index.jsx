import { useSelector } from 'react-redux';
import { Screen } from '../../components/index.js';
import { selectEntry, selectPosition } from '../../store/account/selectors.js';
import { GameActions } from './GameActions.jsx';
import { GameHeader } from './GameHeader.jsx';
import { MissingGame } from './MissingGame.jsx';
import { Opponents } from './Opponents.jsx';
import { Standing } from './Standing.jsx';
import { useGame } from './useGame.js';

/** Its params are `{gameId}`, and `recId` when a Discover card opened it. */
export function GameScreen({ navigation, route }) {
  const { gameId } = route.params;
  const { game, failure, retry } = useGame(gameId);
  const entry = useSelector((state) => selectEntry(state, gameId));
  const position = useSelector((state) => selectPosition(state, gameId));

  return (
    <Screen scroll onBack={navigation.goBack}>
      {game ? (
        <>
          <GameHeader game={game} />
          {entry && <Standing entry={entry} position={position} />}
          <GameActions game={game} isOwned={Boolean(entry)} position={position} />
          {entry && <Opponents gameId={gameId} />}
        </>
      ) : (
        <MissingGame failure={failure} onRetry={retry} />
      )}
    </Screen>
  );
}
