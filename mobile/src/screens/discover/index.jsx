import { DISCOVER_UNLOCK } from '@laurel/rules';
import { useSelector } from 'react-redux';
import { selectMeasuredCount } from '../../store/account/selectors.js';
import { Deck } from './Deck.jsx';
import { Locked } from './Locked.jsx';

export function DiscoverScreen() {
  const isLocked = useSelector((state) => selectMeasuredCount(state) < DISCOVER_UNLOCK);
  return isLocked ? <Locked /> : <Deck />;
}
