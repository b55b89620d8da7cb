import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { useBrowserBack } from '@/platform/browser-back';
import { useModalFocus } from '@/platform/modal-focus';
import { TextGrowth } from './text';

interface OverlayProps {
  /** Read by screen readers. */
  label: string;
  /** Called for Escape, and for Back in a browser or on Android. */
  onClose: () => void;
  children: ReactNode;
}

/** Covers the whole window and holds the focus. iOS shows a second only from inside the first. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  useModalFocus();
  useBrowserBack(true, onClose);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <TextGrowth value={null}>{children}</TextGrowth>
    </Modal>
  );
}
