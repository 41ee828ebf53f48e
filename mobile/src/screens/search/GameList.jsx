import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSelector } from 'react-redux';
import { useListPadding } from '../../components/index.js';
import { selectPlatforms } from '../../store/catalogue/selectors.js';
import { withCaptions } from './captions.js';
import { ResultRow } from './ResultRow.jsx';

const keyOf = ({ game }) => String(game.id);

/** Results or suggestions, whose end scrolls clear of the field and the keyboard. */
export function GameList({ games, onChosen, ...listProps }) {
  const { t } = useTranslation();
  const padding = useListPadding();
  const keyboard = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const platforms = useSelector(selectPlatforms);

  const rows = useMemo(() => {
    const genreName = (id) => t(`genres.${id}`, { defaultValue: '' });
    return withCaptions(games, { platforms, genreName });
  }, [games, platforms, t]);
  const renderRow = useCallback(
    ({ item }) => <ResultRow {...item} onChosen={onChosen} />,
    [onChosen],
  );

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={keyOf}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...padding, paddingBottom: padding.paddingBottom + keyboard }}
      {...listProps}
    />
  );
}
