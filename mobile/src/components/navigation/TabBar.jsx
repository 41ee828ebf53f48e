import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { layout, radius, space, useTheme } from '../../theme/index.js';
import { IconButton } from '../controls/IconButton.jsx';
import { Touchable } from '../controls/Touchable.jsx';
import { Glass } from '../surfaces/Glass.jsx';
import { Icon } from '../text/Icon.jsx';
import { Text } from '../text/Text.jsx';
import { FloatingBar } from './FloatingBar.jsx';

/** The floating tabs and the round search button. On Search they give way to its field. */
export function TabBar({ state, descriptors, navigation }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isNarrow = useWindowDimensions().width < layout.narrow;
  const current = state.routes[state.index];
  const search = state.routes.find((route) => route.name === 'Search');
  if (current === search) return null;

  function open(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (route !== current && !event.defaultPrevented) navigation.navigate(route.name);
  }

  function renderTab(route) {
    const { title, iconName } = descriptors[route.key].options;
    const selected = route === current;
    const tone = selected ? 'accent' : 'muted';
    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-selected={selected}
        onPress={() => open(route)}
        style={[styles.tab, selected && { backgroundColor: colors.panelHigh }]}
      >
        <Icon name={iconName} tone={tone} />
        <Text
          preset="small"
          tone={tone}
          weight={selected ? 'semibold' : 'regular'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={isNarrow ? 1 : 1.2}
          style={isNarrow && styles.narrowLabel}
        >
          {title}
        </Text>
      </Touchable>
    );
  }

  return (
    <FloatingBar>
      <Glass role="tablist" style={[styles.tabs, isNarrow && styles.narrowTabs]}>
        {state.routes.filter((route) => route !== search).map(renderTab)}
      </Glass>
      <Glass>
        <IconButton
          icon="magnify"
          label={t('common.tabs.search')}
          onPress={() => open(search)}
          style={!isNarrow && styles.search}
        />
      </Glass>
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  tabs: { flex: 1, height: layout.bar, flexDirection: 'row', padding: space.xs },
  narrowTabs: { marginHorizontal: -space.xs },
  narrowLabel: { fontSize: 10 },
  tab: {
    flexGrow: 1,
    minWidth: layout.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  search: { width: layout.bar - 2, height: layout.bar - 2 },
});
