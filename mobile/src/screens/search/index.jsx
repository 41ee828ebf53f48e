import { useNavigationState } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Screen } from '../../components/index.js';
import { gamesSeen } from '../../store/catalogue/games.js';
import { rememberSearch } from '../../store/catalogue/search.js';
import { layout, space } from '../../theme/index.js';
import { Listening } from './Listening.jsx';
import { LoadingRows } from './LoadingRows.jsx';
import { Results } from './Results.jsx';
import { SearchBar } from './SearchBar.jsx';
import { SearchNotice } from './SearchNotice.jsx';
import { Suggestions } from './Suggestions.jsx';
import { useQueryText } from './useQueryText.js';
import { useResults } from './useResults.js';
import { useVoice } from './useVoice.js';
import { VoiceNotice } from './VoiceNotice.jsx';

export function SearchScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const field = useRef(null);
  const { text, query, write } = useQueryText();
  const search = useResults(query);
  const voice = useVoice(write);
  const { results } = search;

  // Only a search that found something is worth offering again.
  const fruitfulQuery = results?.games.length > 0 ? results.query : null;
  const remember = useCallback(() => {
    if (fruitfulQuery) dispatch(rememberSearch(fruitfulQuery));
  }, [dispatch, fruitfulQuery]);

  const choose = useCallback(
    (game) => {
      dispatch(gamesSeen([game]));
      remember();
    },
    [dispatch, remember],
  );

  function searchFor(words) {
    voice.stop();
    write(words, { atOnce: true });
    Keyboard.dismiss();
  }

  function type(words) {
    voice.stop();
    if (!words) remember();
    write(words);
  }

  function submit() {
    if (text.trim() === fruitfulQuery) remember();
    searchFor(text);
  }

  function clear() {
    type('');
    field.current.focus();
  }

  // Unlike focus, this holds while a game's page or a placement lies over the results.
  const isOpenTab = useNavigationState(({ routes, index }) => routes[index].key === route.key);
  const linkedQuery = route.params?.q;
  const startAfresh = useEffectEvent((isOpen) => {
    if (!isOpen) type('');
    else if (!linkedQuery) field.current.focus();
  });
  useEffect(() => startAfresh(isOpenTab), [isOpenTab]);
  useEffect(() => navigation.addListener('blur', Keyboard.dismiss), [navigation]);

  const followLink = useEffectEvent((words) => {
    searchFor(String(words));
    navigation.setParams({ q: undefined });
  });
  useEffect(() => {
    if (linkedQuery) followLink(linkedQuery);
  }, [linkedQuery]);

  function renderBody() {
    if (voice.isWaitingForWords) return <Listening />;
    if (results) {
      return (
        <Results
          key={results.query}
          results={results}
          isLoadingMore={search.isLoading && search.isPaging}
          onEndReached={search.loadMore}
          onChosen={choose}
        />
      );
    }
    if (search.isLoading || voice.isListening) return <LoadingRows style={styles.inset} />;
    return <Suggestions onSearch={searchFor} onChosen={choose} />;
  }

  return (
    <View style={styles.screen}>
      <Screen flush title={t('common.tabs.search')}>
        {voice.problem ? (
          <VoiceNotice voice={voice} style={styles.inset} />
        ) : (
          <SearchNotice search={search} style={styles.inset} />
        )}
        {renderBody()}
      </Screen>
      <SearchBar
        ref={field}
        value={text}
        isBusy={search.isLoading && !search.isPaging}
        voice={voice}
        onChangeText={type}
        onSubmitEditing={submit}
        onClear={clear}
        onClose={() =>
          navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Ranking')
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  inset: { marginHorizontal: layout.gutter, marginBottom: space.sm },
});
