import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import Smartphone from 'lucide-react-native/icons/smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Banner, MESSAGES, Text, type IconGlyph, type Tone } from '@/ui';
import { STORE_NAME } from './store-details';

const NOTICES = {
  pending: {
    tone: 'other',
    icon: Hourglass,
    title: 'Waiting for payment',
    text: `Premium starts by itself once ${STORE_NAME} confirms your payment or its approval.`,
  },
  unverified: {
    tone: 'caution',
    icon: Hourglass,
    title: 'Purchase not confirmed yet',
    text: 'Our server couldn’t confirm your purchase. Don’t buy again: we check each time you open the app, or when you tap Restore purchases.',
  },
  on_hold: {
    tone: 'caution',
    icon: CircleAlert,
    title: 'Your subscription is on hold',
    text: 'It is paused, or a payment failed. Tap Manage subscription to start it again.',
  },
  cancelled: { tone: 'other', icon: Info, title: 'Cancelled', text: 'You haven’t been charged.' },
  not_found: {
    tone: 'other',
    icon: Info,
    title: 'No subscription found',
    text: `Check that you are signed in to ${STORE_NAME} with the account that bought Premium.`,
  },
  purchase_failed: {
    tone: 'danger',
    icon: CircleAlert,
    title: 'The purchase didn’t go through',
    text: 'Check your connection and payment method, then try again. If you were charged, tap Restore purchases.',
  },
  store_unavailable: {
    tone: 'caution',
    icon: CircleAlert,
    title: `Couldn’t reach ${STORE_NAME}`,
    text: 'Check that you are signed in and that this device allows purchases, then try again.',
  },
  offline: {
    tone: 'other',
    icon: WifiOff,
    title: MESSAGES.offline,
    text: 'Subscribing and restoring need a connection.',
  },
  no_store: {
    tone: 'other',
    icon: Smartphone,
    title: 'Premium is bought in the phone app',
    text: 'Subscribe in the app for iPhone or Android. Premium applies there; this browser keeps the free limits.',
  },
} satisfies Record<string, { tone: Tone; icon: IconGlyph; title: string; text: string }>;

export type StoreNoticeKind = keyof typeof NOTICES;

export function StoreNotice({ kind, children }: { kind: StoreNoticeKind; children?: ReactNode }): ReactNode {
  const { text, ...banner } = NOTICES[kind];
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(banner.title);
  }, [banner.title]);
  return (
    <View role="alert">
      <Banner {...banner}>
        <Text>{text}</Text>
        {children}
      </Banner>
    </View>
  );
}
