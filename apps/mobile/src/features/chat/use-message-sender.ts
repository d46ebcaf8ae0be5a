import { useCallback, useSyncExternalStore } from 'react';
import { useServices, type Services } from '@/services/services';
import { MessageSender, type SenderState } from './message-sender';

const senderByServices = new WeakMap<Services, MessageSender>();

function getMessageSender(services: Services): MessageSender {
  if (!senderByServices.has(services)) senderByServices.set(services, new MessageSender(services));
  return senderByServices.get(services)!;
}

/** Returns the app's one sender, and renders again when its state changes. */
export function useMessageSender(): SenderState & { sender: MessageSender } {
  const sender = getMessageSender(useServices());
  const subscribeToState = useCallback(
    (listener: () => void) => {
      const subscription = sender.state.subscribe(listener);
      return () => subscription.unsubscribe();
    },
    [sender],
  );
  return { sender, ...useSyncExternalStore(subscribeToState, () => sender.state.value) };
}
