import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Chip, Panel, Text } from '../../components/index.js';
import { space } from '../../theme/index.js';

const COMMON = 7;

/** One maker's systems, commonest first. The rare ones are folded away, unless they are owned. */
export function MakerGroup({ title, platforms, ownedIds, onToggle }) {
  const { t } = useTranslation();
  const [isUnfolded, setUnfolded] = useState(false);
  // So that a rare system does not vanish from under the finger that unticks it.
  const [ownedAtFirst] = useState(ownedIds);
  if (platforms.length === 0) return null;

  const shown = platforms.filter(
    ({ id }, index) =>
      isUnfolded || index < COMMON || ownedAtFirst.includes(id) || ownedIds.includes(id),
  );
  const folded = platforms.length - shown.length;

  return (
    <Panel role="group" aria-label={title} style={styles.group}>
      <Text role="heading" aria-level={2} preset="subtitle">
        {title}
      </Text>
      <View style={styles.chips}>
        {shown.map(({ id, shortName }) => (
          <Chip
            key={id}
            role="checkbox"
            label={shortName}
            selected={ownedIds.includes(id)}
            onPress={() => onToggle(id)}
          />
        ))}
        {folded > 0 && (
          <Button
            compact
            kind="text"
            icon="chevron-down"
            label={t('platforms.more', { folded })}
            onPress={() => setUnfolded(true)}
          />
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.xs, paddingBottom: space.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
