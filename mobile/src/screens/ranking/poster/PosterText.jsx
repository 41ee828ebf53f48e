import { Text } from '../../../components/index.js';
import { pixels } from './measures.js';

/** Text of a fixed `size` in pixels: a picture does not follow the reader's text size. */
export function PosterText({ size, style, ...textProps }) {
  const type = { fontSize: pixels(size), lineHeight: pixels(Math.round(size * 1.25)) };
  return <Text {...textProps} allowFontScaling={false} style={[type, style]} />;
}
