import { Modal } from 'react-native';

import type { LayerProps } from './Layer';

/** In a browser, Modal holds the keyboard's focus, gives it back afterwards and hears Escape. */
export function Layer({ label, onRequestClose, children }: LayerProps) {
  return (
    <Modal transparent aria-label={label} onRequestClose={onRequestClose}>
      {children}
    </Modal>
  );
}
