import { useSelector } from 'react-redux';
import { selectSettings } from '../../store/account/selectors.js';
import { selectPlatforms } from '../../store/catalogue/selectors.js';
import { namePlatforms } from '../platforms/namePlatforms.js';

/** A caption such as "2015 · Switch, PC +3", with the player's own platforms first. */
export function useGameFacts({ year, platformIds }) {
  const ownedIds = useSelector((state) => selectSettings(state).platformIds);
  const platforms = useSelector(selectPlatforms)
    .filter(({ id }) => platformIds.includes(id))
    .sort((a, b) => ownedIds.includes(b.id) - ownedIds.includes(a.id));
  return [year, namePlatforms(platforms)].filter(Boolean).join(' · ');
}
