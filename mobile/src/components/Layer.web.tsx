import { Modal } from 'react-native';

import { useLayerCovered } from '@/stores/layers';

import type { LayerProps } from './Layer';

/** In a browser, Modal holds the keyboard's focus, gives it back afterwards and hears Escape. */
export function Layer({ label, onRequestClose, children }: LayerProps) {
  const covered = useLayerCovered();
  return (
    <Modal transparent aria-label={label} aria-hidden={covered} onRequestClose={onRequestClose}>
      {children}
    </Modal>
  );
}
