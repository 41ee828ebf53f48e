import { LinearGradient } from 'expo-linear-gradient';
import { useTheme } from '../../theme/index.js';

const START = { x: 0, y: 0.4 };
const END = { x: 1, y: 0.6 };

/** A view filled from left to right with the accent's gradient, or with `colors`. */
export function Gradient({ colors, ...viewProps }) {
  const { gradient } = useTheme();
  return <LinearGradient colors={colors ?? gradient} start={START} end={END} {...viewProps} />;
}
