import { createWidget, widgetsDirectory } from 'expo-widgets';
import { WIDGET_NAME } from '../identifiers.js';
import { withLocalCovers } from '../shared/widgetCovers.js';
import { DuelWidget } from './DuelWidget.jsx';

/** @returns {import('../../src/services/glance/interfaces.js').WidgetService} */
export function createIosWidget({ inbox }) {
  const widget = createWidget(WIDGET_NAME, DuelWidget);

  /** All that a tap can write to is the widget's own props, so the answers are copied from there. */
  async function collect() {
    const timeline = await widget.getTimeline();
    timeline.flatMap(({ props }) => props.answers).forEach(inbox.add);
  }

  return {
    collect,
    show: withLocalCovers(widgetsDirectory, async (face) => {
      // The new face overwrites those props, along with any tap made while the covers loaded.
      await collect();
      widget.updateSnapshot(face);
    }),
  };
}
