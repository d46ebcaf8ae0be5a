import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

interface PayloadRoute<Payload> {
  /** `navigationMethod` defaults to `replace`. */
  openRoute(scanId: string, payload: Payload, navigationMethod?: 'navigate' | 'replace'): void;
  /** Returns undefined when a link, a reload or the browser's history opened the route. */
  usePayload(): Payload | undefined;
}

/** Passes a value that is too large for a URL to the screen at `pathname`, once and in memory only. */
export function createPayloadRoute<Payload>(pathname: string): PayloadRoute<Payload> {
  const payloadByScanId = new Map<string, Payload>();
  return {
    openRoute(scanId, payload, navigationMethod = 'replace') {
      payloadByScanId.set(scanId, payload);
      router[navigationMethod]({ pathname, params: { scanId } });
    },
    usePayload() {
      const { scanId } = useLocalSearchParams<{ scanId: string }>();
      const [payload] = useState(() => payloadByScanId.get(scanId));
      useEffect(() => void payloadByScanId.delete(scanId), [scanId]);
      return payload;
    },
  };
}
