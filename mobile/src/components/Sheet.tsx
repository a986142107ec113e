import { NavigationContext } from '@react-navigation/native';
import { type PropsWithChildren, use, useEffect, useState } from 'react';

import { confirmDiscard } from '@/stores/dialogs';

import { Layer } from './Layer';
import { SheetPanel, slide } from './SheetPanel';
import { useInputGuard } from './useInputGuard';

interface SheetProps extends PropsWithChildren {
  open: boolean;
  onClose: () => void;
  title: string;
  /** The sheet holds unsaved input, so closing it asks first. */
  dirty?: boolean;
}

/** A short form or menu over the screen. Its children are mounted afresh each time it opens. */
export function Sheet({ open, onClose, title, dirty = false, children }: SheetProps) {
  const navigation = use(NavigationContext);
  const [wasOpen, setWasOpen] = useState(open);
  const [openings, setOpenings] = useState(0);
  const [leaving, setLeaving] = useState(false);
  useInputGuard(open && dirty);

  if (open !== wasOpen) {
    setWasOpen(open);
    setLeaving(!open);
    if (open) setOpenings(openings + 1);
  }

  useEffect(() => {
    if (!leaving) return;
    const timer = setTimeout(() => setLeaving(false), slide.duration);
    return () => clearTimeout(timer);
  }, [leaving]);

  // A sheet belongs to its screen, and must not stay over the one that a link or an alert opens.
  useEffect(
    () => (open ? navigation?.addListener('blur', () => onClose()) : undefined),
    [open, navigation, onClose]
  );

  if (!open && !leaving) return null;

  const requestClose = async () => {
    if (open && (!dirty || (await confirmDiscard()))) onClose();
  };

  return (
    <Layer label={title} onRequestClose={requestClose}>
      <SheetPanel
        key={openings}
        title={title}
        open={open}
        canSwipeAway={!dirty}
        onRequestClose={requestClose}>
        {children}
      </SheetPanel>
    </Layer>
  );
}
