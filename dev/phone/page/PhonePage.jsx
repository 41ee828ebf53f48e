import { linkTo } from '@laurel/mobile/src/services/glance/links.js';
import { signedOutLook } from '@laurel/mobile/src/services/glance/look.js';
import { shortcutsFor } from '@laurel/mobile/src/services/glance/shortcuts.js';
import { signedOutFace } from '@laurel/mobile/src/services/glance/widgetFace.js';
import { fontAssets } from '@laurel/mobile/src/theme/fontAssets.js';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { notificationCentre } from '../notifications.js';
import { glanceServices, SHORTCUTS_KEY, widgetQueue } from '../services.js';
import { storage, watchStorage } from '../storage.js';
import { openApp } from '../system.js';
import { AppIcon } from './AppIcon.jsx';
import { Choices } from './Choices.jsx';
import { Clock } from './Clock.jsx';
import { DiscoverControls } from './DiscoverControls.jsx';
import { Notice } from './Notice.jsx';
import { VoiceControls } from './VoiceControls.jsx';
import { WeeklyControls } from './WeeklyControls.jsx';
import { Widget } from './Widget.jsx';
import './controls.css';
import './handset.css';
import './widget.css';

const SIZES = [
  ['large', 'Large'],
  ['medium', 'Medium'],
];
const STARTS = {
  cold: 'Cold start: Laurel opened in a new tab.',
  warm: 'Warm start: sent to the Laurel tab that is already open.',
};

const readPhone = () => ({
  face: widgetQueue.read() ?? signedOutFace(signedOutLook()),
  shortcuts: storage.get(SHORTCUTS_KEY) ?? shortcutsFor([], signedOutLook().t),
  ...notificationCentre.readState(),
});

export function PhonePage({ apiUrl }) {
  const [{ face, shortcuts, permission, scheduled, presentedNotice }, setPhone] =
    useState(readPhone);
  const [size, setSize] = useState('large');
  const [start, setStart] = useState(null);
  useFonts(fontAssets);
  useEffect(() => watchStorage(() => setPhone(readPhone())), []);

  const open = async (link) => setStart(await openApp(link));

  function openNotice(notice) {
    notificationCentre.dismiss();
    open(linkTo.duel(notice.duel));
  }

  return (
    <main className="phone-page">
      <section className="handset" aria-label="Home screen">
        <Clock due={presentedNotice?.due} />
        <Widget face={face} size={size} onTap={widgetQueue.tap} onOpen={open} />
        <AppIcon menu={shortcuts.menu} onOpen={open} />
        {presentedNotice && (
          <Notice
            key={presentedNotice.duel.id}
            notice={presentedNotice}
            onOpen={() => openNotice(presentedNotice)}
            onAction={(choice) => notificationCentre.press(choice, glanceServices.inbox)}
            onDismiss={notificationCentre.dismiss}
          />
        )}
      </section>

      <div className="controls">
        <header>
          <h1>Laurel on a phone</h1>
          <p role="status">
            {STARTS[start] ?? 'All of this works while the app’s own tab is closed.'}
          </p>
        </header>
        <section>
          <h2>Widget</h2>
          <p>Tap the winner five times, then see the results.</p>
          <Choices label="Widget size" options={SIZES} value={size} onChange={setSize} />
        </section>
        <WeeklyControls permission={permission} next={scheduled[0]} />
        <VoiceControls games={shortcuts.games} onOpen={open} />
        <DiscoverControls apiUrl={apiUrl} />
      </div>
    </main>
  );
}
