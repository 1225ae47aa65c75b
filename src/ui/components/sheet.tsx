import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useEffect, useState } from 'react';
import { BackHandler, Modal, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { TRANSITION_MS } from '../theme';
import type { SheetPanelProps } from './sheet-panel';
import { SheetPanel } from './sheet-panel';

export interface SheetProps extends SheetPanelProps {
  /**
   * Covers the parent view instead of opening a Modal. Use it right before or after a system
   * screen, because iOS presents one view controller at a time.
   */
  isInline?: boolean;
}

export function Sheet({ isOpen, onClose, isInline = false, children }: SheetProps) {
  // A Modal would stay above a screen that a notification opens.
  const isShown = useIsFocused() && isOpen;
  const [isMounted, setIsMounted] = useState(isShown);
  if (isShown && !isMounted) {
    setIsMounted(true);
  }

  useEffect(() => {
    const timer = isShown ? undefined : setTimeout(() => setIsMounted(false), TRANSITION_MS);
    return () => clearTimeout(timer);
  }, [isShown]);

  const panel = (
    <SheetPanel isOpen={isShown} onClose={onClose}>
      {children}
    </SheetPanel>
  );

  if (isInline) {
    return isMounted && <InlineOverlay onRequestClose={onClose}>{panel}</InlineOverlay>;
  }

  return (
    <Modal
      visible={isMounted}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* An Android modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>{panel}</GestureHandlerRootView>
    </Modal>
  );
}

interface InlineOverlayProps {
  /** Called for the Android back button. */
  onRequestClose: () => void;
  children: ReactNode;
}

function InlineOverlay({ onRequestClose, children }: InlineOverlayProps) {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onRequestClose();
      return true;
    });
    return () => subscription.remove();
  }, [onRequestClose]);

  return <View style={StyleSheet.absoluteFill}>{children}</View>;
}
