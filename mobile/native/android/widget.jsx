import { Paths } from 'expo-file-system';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { signedOutLook } from '../../src/services/glance/look.js';
import { signedOutFace } from '../../src/services/glance/widgetFace.js';
import { createWidgetQueue } from '../../src/services/glance/widgetQueue.js';
import { WIDGET_NAME } from '../identifiers.js';
import { withLocalCovers } from '../shared/widgetCovers.js';
import { DuelWidget } from './DuelWidget.jsx';

/** @returns {import('../../src/services/glance/interfaces.js').WidgetService} */
export function createAndroidWidget({ storage, inbox }) {
  const queue = createWidgetQueue(storage, inbox);

  // The widget can be added before the app has ever been opened.
  const draw = ({ width, height }) => (
    <DuelWidget
      face={queue.read() ?? signedOutFace(signedOutLook())}
      width={width}
      height={height}
    />
  );

  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, clickActionData, renderWidget }) => {
    if (widgetAction === 'WIDGET_CLICK') queue.tap({ ...clickActionData, at: Date.now() });
    renderWidget(draw(widgetInfo));
  });

  return {
    /** Taps go straight to the inbox. */
    async collect() {},
    show: withLocalCovers(Paths.document, async (face) => {
      queue.save(face);
      await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: draw });
    }),
  };
}
