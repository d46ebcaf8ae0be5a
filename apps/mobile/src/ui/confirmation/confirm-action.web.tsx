import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Subject } from 'rxjs';
import { Button } from '../button';
import { Sheet, SheetBody } from '../sheet';
import { Text } from '../text';
import type { Confirmation } from './types';

type ConfirmationRequest = Confirmation & { resolve: (isConfirmed: boolean) => void };

const requests = new Subject<ConfirmationRequest>();

/** Resolves to whether the user confirmed. `Alert.alert` does nothing in a browser. */
export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  return new Promise((resolve) => requests.next({ ...confirmation, resolve }));
}

export function ConfirmationHost(): ReactNode {
  const [[request], setQueue] = useState<ConfirmationRequest[]>([]);
  useEffect(() => {
    const subscription = requests.subscribe((newRequest) => setQueue((queue) => [...queue, newRequest]));
    return () => subscription.unsubscribe();
  }, []);
  if (!request) return null;

  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive, resolve } = request;
  function settleRequest(isConfirmed: boolean): void {
    setQueue((queue) => queue.filter((queuedRequest) => queuedRequest !== request));
    resolve(isConfirmed);
  }
  return (
    <Sheet
      title={title}
      onClose={() => settleRequest(false)}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => settleRequest(true)}
          />
          <Button label={cancelLabel} variant="quiet" onPress={() => settleRequest(false)} />
        </>
      }
    >
      <ScrollView>
        <SheetBody>
          <Text>{message}</Text>
        </SheetBody>
      </ScrollView>
    </Sheet>
  );
}
