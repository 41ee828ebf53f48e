import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '../../components/index.js';
import { ListHeader } from './ListHeader.jsx';

export function EmptyRanking() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Screen scroll title={t('common.tabs.ranking')}>
      <ListHeader />
      <EmptyState title={t('ranking.empty.title')} message={t('ranking.empty.message')}>
        <Button
          icon="magnify"
          label={t('ranking.empty.search')}
          onPress={() => navigate('Search')}
        />
        <Button
          kind="quiet"
          icon="plus"
          label={t('ranking.empty.pick')}
          onPress={() => navigate('AddMore')}
        />
        <Button
          kind="quiet"
          icon="download"
          label={t('ranking.empty.import')}
          onPress={() => navigate('Import')}
        />
      </EmptyState>
    </Screen>
  );
}
