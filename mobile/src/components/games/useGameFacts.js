import { useSelector } from 'react-redux';
import { selectSettings } from '../../store/account/selectors.js';
import { selectPlatforms } from '../../store/catalogue/selectors.js';

const PLATFORMS_NAMED = 2;

/** A caption such as "2015 · Switch, PC +3", with the player's own platforms first. */
export function useGameFacts({ year, platformIds }) {
  const ownedIds = useSelector((state) => selectSettings(state).platformIds);
  const platforms = useSelector(selectPlatforms)
    .filter(({ id }) => platformIds.includes(id))
    .sort((a, b) => ownedIds.includes(b.id) - ownedIds.includes(a.id));
  const named = platforms.slice(0, PLATFORMS_NAMED).map(({ shortName }) => shortName);
  const more = platforms.length - named.length;
  return [year, named.join(', ') + (more > 0 ? `\u00a0+${more}` : '')].filter(Boolean).join(' · ');
}
