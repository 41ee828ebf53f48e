import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button, Chip, SectionTitle } from '../../components/index.js';
import { forgetSearches, selectRecentSearches } from '../../store/catalogue/search.js';
import { space } from '../../theme/index.js';

export function RecentSearches({ onSearch }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const searches = useSelector(selectRecentSearches);
  if (searches.length === 0) return null;

  return (
    <View>
      <View style={styles.heading}>
        <SectionTitle style={styles.title}>{t('search.recent')}</SectionTitle>
        <Button
          compact
          kind="text"
          label={t('search.forget')}
          aria-label={t('search.forgetAll')}
          onPress={() => dispatch(forgetSearches())}
        />
      </View>
      <View testID="recent-searches" style={styles.chips}>
        {searches.map((query) => (
          <Chip key={query} icon="history" label={query} onPress={() => onSearch(query)} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md },
  title: { flex: 1, marginTop: 0 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
