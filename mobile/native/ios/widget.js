import { createWidget, widgetsDirectory } from 'expo-widgets';
import { withReplacedPair } from '../../src/services/glance/widgetQueue.js';
import { WIDGET_NAME } from '../identifiers.js';
import { withLocalCovers } from '../shared/widgetCovers.js';
import { DuelWidget } from './DuelWidget.jsx';

/** @returns {import('../../src/services/glance/interfaces.js').WidgetService} */
export function createIosWidget({ inbox }) {
  const widget = createWidget(WIDGET_NAME, DuelWidget);
  const readFace = async () => (await widget.getTimeline())[0]?.props;

  /** All that a tap can write to is the widget's own props, so the answers are copied from there. */
  function copyAnswers(face) {
    if (face) [face.lateAnswer, ...face.answers].forEach(inbox.add);
  }

  const collect = async () => copyAnswers(await readFace());

  async function replaceFace(face) {
    // An inbox write error aborts here, before answers are overwritten. It must not block clearing.
    if (face.pairs.length > 0) await collect();
    // The library has no atomic swap, so no file is written between this read and the update.
    const previousFace = await readFace();
    widget.updateSnapshot(withReplacedPair(face, previousFace));
    copyAnswers(previousFace);
  }

  return { collect, show: withLocalCovers(widgetsDirectory, replaceFace) };
}
