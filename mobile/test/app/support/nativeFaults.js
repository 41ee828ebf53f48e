import { processColor, StyleSheet } from 'react-native';

const isBadValue = (name, value) =>
  value === true ||
  Number.isNaN(value) ||
  /^[\d.]+(px|r?em|v[hw])$/.test(value) ||
  (/color$/i.test(name) && typeof value === 'string' && processColor(value) == null);

/** What a browser forgives in a drawn view and a phone does not. Each is given the views around it. */
const RULES = {
  'has text outside a Text': ({ type, children }) =>
    type !== 'Text' && children?.some((child) => typeof child === 'string'),

  'has a style value that native code refuses': ({ style }) =>
    Object.entries(style).some(([name, value]) => isBadValue(name, value)),

  'has transparent text, which Android draws in black': ({ style }) =>
    processColor(style.color) === 0,

  'has a fraction in its accessibility value': ({ props }) =>
    [props['aria-valuenow'], props['aria-valuemax']].some((value) => value % 1),

  'is a screen reader’s stop inside another': ({ props }, around) =>
    props.accessible && around.some((view) => view.props.accessible),

  'is inside another modal, and would freeze iOS as both close': ({ type }, around) =>
    type === 'Modal' && around.some((view) => view.type === 'Modal'),
};

/** Lists the faults in a tree from the test renderer's `toJSON`. */
export function nativeFaultsIn(node, around = []) {
  if (!node?.type) return [];
  const view = { ...node, style: StyleSheet.flatten(node.props.style) ?? {} };
  return [
    ...Object.keys(RULES)
      .filter((fault) => RULES[fault](view, around))
      .map((fault) => `A ${view.type} ${fault}: ${JSON.stringify(view.style)}`),
    ...(node.children ?? []).flatMap((child) => nativeFaultsIn(child, [...around, view])),
  ];
}
