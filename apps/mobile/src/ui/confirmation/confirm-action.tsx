import type { ReactNode } from 'react';
import { Alert } from 'react-native';
import type { Confirmation } from './types';

/** Resolves to whether the user confirmed. */
export function confirmAction({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
}: Confirmation): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

/** Renders nothing on a phone, where the system draws the dialog. */
export function ConfirmationHost(): ReactNode {
  return null;
}
