import { useEffect, useState } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { TRANSITION_MS } from '../theme';
import type { SheetPanelProps } from './sheet-panel';
import { SheetPanel } from './sheet-panel';

export type SheetProps = SheetPanelProps;

export function Sheet({ isOpen, onClose, children }: SheetProps) {
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) {
    setIsMounted(true);
  }

  useEffect(() => {
    const timer = isOpen ? undefined : setTimeout(() => setIsMounted(false), TRANSITION_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);

  return (
    <Modal
      visible={isMounted}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* An Android modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <SheetPanel isOpen={isOpen} onClose={onClose}>
          {children}
        </SheetPanel>
      </GestureHandlerRootView>
    </Modal>
  );
}
