import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Gradient, Icon, Touchable } from '../../components/index.js';
import { layout, radius } from '../../theme/index.js';

const DISC = 36;

/** "Add", or only a plus where the title needs the room. */
export function AddButton({ iconOnly, ...buttonProps }) {
  const { t } = useTranslation();
  if (!iconOnly) return <Button compact label={t('common.add')} {...buttonProps} />;
  return (
    <Touchable {...buttonProps} style={styles.target}>
      <Gradient style={styles.disc}>
        <Icon name="plus" size={22} tone="onAccent" />
      </Gradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    padding: (layout.touch - DISC) / 2,
    marginRight: (DISC - layout.touch) / 2,
    borderRadius: radius.pill,
  },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
