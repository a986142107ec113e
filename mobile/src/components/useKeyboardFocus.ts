import { useRef } from 'react';
import type { View } from 'react-native';

/** A ref for a screen's outer view. A phone moves the focus between screens by itself. */
export const useKeyboardFocus = () => useRef<View>(null);
