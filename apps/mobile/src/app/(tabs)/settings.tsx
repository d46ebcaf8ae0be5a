import type { ReactNode } from 'react';
import { ReminderSetting } from '@/features/lawns/reminders/reminder-setting';
import { PremiumSection } from '@/features/premium/premium-section';
import { SettingsScreen } from '@/features/settings/settings-screen';

export default function SettingsRoute(): ReactNode {
  return <SettingsScreen premiumSection={<PremiumSection />} reminderSetting={<ReminderSetting />} />;
}
