import { useTranslation } from 'react-i18next';
import { GamePicker, IconButton } from '../../components/index.js';

export function AddMoreScreen({ navigation }) {
  const { t } = useTranslation();
  const search = () => navigation.popTo('Tabs', { screen: 'Search' });
  return (
    <GamePicker
      title={t('common.addMore')}
      subtitle={t('onboarding.addMore')}
      onBack={navigation.goBack}
      actions={<IconButton icon="magnify" label={t('common.tabs.search')} onPress={search} />}
      source="addMore"
      minimum={1}
      labelFor={(count) => t('onboarding.add', { count })}
      onAdded={() => navigation.popTo('NotMeasured')}
    />
  );
}
