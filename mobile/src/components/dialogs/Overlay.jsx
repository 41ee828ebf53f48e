import { use } from 'react';
import { ModalHost, ModalHostContext } from './ModalHost.jsx';
import { Pane } from './Pane.jsx';

/** Shows a `Pane` in the `ModalHost` around it, or else in one of its own. */
export function Overlay({ visible, ...paneProps }) {
  const isHosted = use(ModalHostContext) !== null;
  if (!visible) return null;

  const pane = <Pane {...paneProps} />;
  return isHosted ? pane : <ModalHost>{pane}</ModalHost>;
}
