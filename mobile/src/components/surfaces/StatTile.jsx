import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatNumber } from '../../locales/index.js';
import { space } from '../../theme/index.js';
import { Text } from '../text/Text.jsx';
import { Panel } from './Panel.jsx';

/** A figure over its name, for a `TileRow`. */
export function StatTile({ value, label, style, ...viewProps }) {
  const { i18n } = useTranslation();
  return (
    <Panel accessible {...viewProps} style={[styles.tile, style]}>
      <Text
        preset="figure"
        center
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {typeof value === 'number' ? formatNumber(value, i18n.language) : value}
      </Text>
      <Text preset="caption" tone="muted" center maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingHorizontal: space.xs, paddingVertical: space.md },
});
