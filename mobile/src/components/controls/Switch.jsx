import { Switch as PaperSwitch } from 'react-native-paper';

/** The platform's own switch in the accent. `label` is what a screen reader says. */
export function Switch({ label, ...switchProps }) {
  // A phone's switch ignores `aria-label`.
  return <PaperSwitch accessibilityLabel={label} {...switchProps} />;
}
