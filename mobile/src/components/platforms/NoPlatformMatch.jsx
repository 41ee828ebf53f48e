import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../controls/Button.jsx';
import { EmptyState } from '../feedback/EmptyState.jsx';
import { useListPadding } from '../navigation/useListPadding.js';

/** Takes the place of a list that a `usePlatformFilter` has left empty. */
export function NoPlatformMatch({ filter }) {
  const { t } = useTranslation();
  const platform = filter.platforms.find(({ id }) => id === filter.value);
  return (
    <ScrollView contentContainerStyle={[styles.content, useListPadding()]}>
      <EmptyState
        icon="filter-off-outline"
        title={
          platform
            ? t('platforms.noneOn', { platform: platform.shortName })
            : t('platforms.noneOnMine')
        }
        message={t('platforms.noMatch')}
      >
        <Button label={t('platforms.clear')} onPress={filter.clear} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
