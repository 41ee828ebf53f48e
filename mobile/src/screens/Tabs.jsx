import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { TabBar } from '../components/index.js';
import { DiscoverScreen } from './discover/index.jsx';
import { DuelScreen } from './duel/index.jsx';
import { RankingScreen } from './ranking/index.jsx';
import { SearchScreen } from './search/index.jsx';
import { WaitingScreen } from './waiting/index.jsx';
import { YouScreen } from './you/index.jsx';

const Tab = createBottomTabNavigator();

export function Tabs() {
  const { t } = useTranslation();
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen
        name="Ranking"
        component={RankingScreen}
        options={{ title: t('common.tabs.ranking'), iconName: 'podium-gold' }}
      />
      <Tab.Screen
        name="Duel"
        component={DuelScreen}
        options={{ title: t('common.tabs.duel'), iconName: 'sword-cross' }}
      />
      <Tab.Screen
        name="Discover"
        component={DiscoverScreen}
        options={{ title: t('common.tabs.discover'), iconName: 'compass' }}
      />
      <Tab.Screen
        name="Waiting"
        component={WaitingScreen}
        options={{ title: t('common.tabs.waiting'), iconName: 'bookmark' }}
      />
      <Tab.Screen
        name="You"
        component={YouScreen}
        options={{ title: t('common.tabs.you'), iconName: 'account' }}
      />
      <Tab.Screen name="Search" component={SearchScreen} />
    </Tab.Navigator>
  );
}
