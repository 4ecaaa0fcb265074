import type { ReactElement } from 'react';
import { Modal, type ModalProps } from 'react-native';
import { useBrowserBack } from '../navigation/browserBack';

/** A transparent modal over the whole screen. Android's and the browser's Back both call onRequestClose. */
export function OverlayModal(props: ModalProps & { onRequestClose: () => void }): ReactElement {
  useBrowserBack(props.onRequestClose);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      {...props}
    />
  );
}
