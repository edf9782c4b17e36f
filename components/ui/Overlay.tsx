import { useEffect, useEffectEvent, useId, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Portal } from 'react-native-paper';

import { getInertProps } from '@/components/inertProps';
import { useServices } from '@/services/Services';
import { registerOverlay, useOverlays } from '@/stores/overlays';

import { FadeInView } from './FadeInView';

interface OverlayProps {
  /** The accessible name. */
  label: string;
  /** Called for a press on the backdrop, Android's Back and the screen reader's escape gesture. */
  onDismiss: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
  testID?: string;
}

/** A modal layer above all screens that is open for as long as it is mounted. */
export function Overlay({ label, onDismiss, style, children, testID }: OverlayProps) {
  const { device } = useServices();
  const overlayId = useId();
  const isCovered = useOverlays(({ overlayIds }) => overlayIds.slice(0, -1).includes(overlayId));
  const handleBackButton = useEffectEvent(onDismiss);

  useEffect(() => registerOverlay(overlayId), [overlayId]);
  useEffect(() => device.subscribeToBackButton(() => handleBackButton()), [device]);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <FadeInView
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onDismiss}
        testID={testID}
        style={[StyleSheet.absoluteFill, styles.overlay, style]}
        {...getInertProps(isCovered)}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={() => onDismiss()}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </FadeInView>
    </Portal>
  );
}

const styles = StyleSheet.create({ overlay: { backgroundColor: 'rgba(0, 0, 0, 0.55)' } });
