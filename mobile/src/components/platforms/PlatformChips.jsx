import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme/index.js';
import { Chip } from '../controls/Chip.jsx';
import { useColumnWidth } from '../navigation/useColumnWidth.js';

const PICKER_WIDTH = layout.touch + space.sm;

/** The chips of a `usePlatformFilter`, and the way to the picker. They scroll from edge to edge. */
export function PlatformChips({ filter, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const columnWidth = useColumnWidth();
  const scroller = useRef(null);
  const options = [
    { value: 'all', label: t('platforms.all') },
    ...(filter.hasOwned ? [{ value: 'mine', label: t('platforms.mine') }] : []),
    ...filter.platforms.map(({ id, shortName }) => ({ value: id, label: shortName })),
  ];

  // A remembered filter must be in view, or the list would seem to have lost games.
  function bringIntoView({ nativeEvent: { layout: chip } }) {
    const overflow = PICKER_WIDTH + chip.x + chip.width - columnWidth;
    if (overflow > 0) scroller.current?.scrollTo({ x: overflow + layout.touch, animated: false });
  }

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.scroller, style]}
      contentContainerStyle={[styles.chips, styles.gutters]}
    >
      <Chip
        icon="tune-variant"
        aria-label={t('platforms.choose')}
        onPress={() => navigation.navigate('Platforms')}
      />
      <View role="radiogroup" aria-label={t('platforms.filter')} style={styles.chips}>
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            selected={value === filter.value}
            onPress={() => filter.choose(value)}
            onLayout={(event) => value === filter.value && bringIntoView(event)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginTop: -space.xs, marginBottom: space.xs },
  chips: { flexDirection: 'row', gap: space.sm },
  gutters: { paddingHorizontal: layout.gutter },
});
