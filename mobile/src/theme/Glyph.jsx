import Svg, { Path } from 'react-native-svg';
import { ICONS } from './icons.js';

/** Every Material Design icon is a single path on a 24-point grid. */
const outlineOf = (icon) => / d="([^"]+)"/.exec(icon.body)[1];

/** Draws one of `ICONS`, for Paper and for the app's own `Icon`. */
export function Glyph({ name, size, color, style }) {
  if (!ICONS[name]) throw new Error(`Add the icon "${name}" to theme/icons.js.`);
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={style}>
      <Path d={outlineOf(ICONS[name])} fill={color} />
    </Svg>
  );
}
