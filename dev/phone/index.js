import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { PhonePage } from './page/PhonePage.jsx';

/** Draws the /phone page: a home screen to try the widget, notification and shortcuts on. */
export function startPhonePage({ apiUrl }) {
  document.title = 'Laurel on a phone';
  createRoot(document.getElementById('root')).render(createElement(PhonePage, { apiUrl }));
}
