import { Wreath } from '@laurel/mobile/src/components/index.js';
import { useState } from 'react';
import { useLongPress } from './useLongPress.js';

/** The Monday notification. A tap opens its duel, and a long press shows its actions. */
export function Notice({ notice: { title, body, actions }, onOpen, onAction, onDismiss }) {
  const [expanded, setExpanded] = useState(false);
  const press = useLongPress({ onTap: onOpen, onLongPress: () => setExpanded(true) });

  return (
    <>
      <button className="scrim" aria-label="Dismiss the notification" onClick={onDismiss} />
      <section className="notice" aria-label="Notification">
        <button autoFocus className="banner" {...press}>
          <i className="app-icon">
            <Wreath size={28} />
          </i>
          <span>
            <b>{title}</b>
            {body}
          </span>
        </button>
        {expanded ? (
          <div className="menu" role="group" aria-label="Actions">
            {actions.map((action) => (
              <button key={action.choice} onClick={() => onAction(action.choice)}>
                {action.title}
              </button>
            ))}
          </div>
        ) : (
          <button className="hint" onClick={() => setExpanded(true)}>
            Tap it to open the duel, or press and hold to answer
          </button>
        )}
      </section>
    </>
  );
}
