import { useTranslation } from 'react-i18next';
import { IconButton, Screen } from '../../components/index.js';
import { CardList } from './CardList.jsx';
import { NoCards } from './NoCards.jsx';
import { StatusLine } from './StatusLine.jsx';
import { useDeck } from './useDeck.js';

export function Deck() {
  const { t } = useTranslation();
  const { cards, problem, retryAt, isLoading, isExpectingCards, refresh } = useDeck();
  const hasList = cards.length > 0 || (isExpectingCards && !problem);

  return (
    <Screen
      flush={hasList}
      scroll={!hasList}
      title={t('common.tabs.discover')}
      actions={
        <IconButton
          icon="refresh"
          label={t('discover.refresh')}
          busy={isLoading}
          onPress={refresh}
        />
      }
    >
      {hasList ? (
        <>
          <StatusLine problem={problem} retryAt={retryAt} />
          <CardList cards={cards} onRefresh={refresh} />
        </>
      ) : (
        <NoCards problem={problem} retryAt={retryAt} isLoading={isLoading} onRetry={refresh} />
      )}
    </Screen>
  );
}
