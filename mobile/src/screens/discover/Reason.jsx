import { wordReason } from '@laurel/rules';
import { useSelector } from 'react-redux';
import { Text } from '../../components/index.js';
import { selectPosition, selectSettings } from '../../store/account/selectors.js';
import { gameOrBlank, selectKeptGames } from '../../store/catalogue/selectors.js';

/** Worded on the phone, so that it follows the language and the ranking without a request. */
export function Reason({ because, style }) {
  const sentence = useSelector((state) =>
    wordReason(because, {
      locale: selectSettings(state).locale,
      title: gameOrBlank(selectKeptGames(state), because.gameId).name,
      position: selectPosition(state, because.gameId),
    }),
  );
  return (
    <Text testID="reason" tone="accent" maxFontSizeMultiplier={1.5} style={style}>
      {sentence}
    </Text>
  );
}
