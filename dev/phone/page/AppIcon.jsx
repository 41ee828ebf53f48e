import { Wreath } from '@laurel/mobile/src/components/index.js';
import { linkTo } from '@laurel/mobile/src/services/glance/links.js';
import { useState } from 'react';
import { useLongPress } from './useLongPress.js';

/** The app in the dock. A tap opens it, and a long press shows its menu. */
export function AppIcon({ menu, onOpen }) {
  const [showsMenu, setShowsMenu] = useState(false);

  function open(link) {
    setShowsMenu(false);
    onOpen(link);
  }
  const press = useLongPress({
    onTap: () => open(linkTo.app()),
    onLongPress: () => setShowsMenu(true),
  });

  return (
    <>
      <div className="dock">
        <button className="app-icon" aria-label="Laurel" {...press}>
          <Wreath size={48} />
        </button>
        <small>Tap to open Laurel. Press and hold for its shortcuts.</small>
      </div>
      {showsMenu && (
        <>
          <button
            className="scrim"
            aria-label="Close the menu"
            onClick={() => setShowsMenu(false)}
          />
          <div className="menu icon-menu" role="group" aria-label="Laurel’s shortcuts">
            {menu.map(({ id, title, subtitle, link }) => (
              <button key={id} onClick={() => open(link)}>
                {title}
                <small>{subtitle}</small>
              </button>
            ))}
          </div>
        </>
      )}
    </>
  );
}
