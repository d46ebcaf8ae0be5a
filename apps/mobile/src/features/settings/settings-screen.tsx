import type { Units } from '@lawn/contract';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { RegionFields } from '@/components/region-fields';
import { deleteAllData } from '@/database/delete-all-data';
import { updateSettings } from '@/database/settings';
import { cancelReminders } from '@/platform/reminders';
import { deleteTemporaryFiles } from '@/platform/temporary-files';
import { useServices, type Services } from '@/services/services';
import { useSettings } from '@/state/use-settings';
import {
  Card,
  confirmAction,
  ListRow,
  MESSAGES,
  OptionRow,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
  showToast,
  Text,
} from '@/ui';

const UNIT_OPTIONS: { units: Units; title: string; subtitle: string }[] = [
  { units: 'imperial', title: 'Imperial', subtitle: 'Inches, pounds and square feet' },
  { units: 'metric', title: 'Metric', subtitle: 'Millimetres, grams and square metres' },
];

async function confirmAndDeleteAllData(services: Services): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Delete all data?',
    message:
      'Every scan, photo, chat, lawn, reminder and setting will be removed from this device. This cannot be undone. It does not cancel Premium.',
    confirmLabel: 'Delete everything',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  deleteTemporaryFiles();
  await deleteAllData(services, services.clock.getTime());
  await cancelReminders();
  showToast('success', 'All data deleted');
}

interface SettingsScreenProps {
  premiumSection: ReactNode;
  reminderSetting: ReactNode;
}

export function SettingsScreen({ premiumSection, reminderSetting }: SettingsScreenProps): ReactNode {
  const services = useServices();
  const settings = useSettings();
  const { database, SettingsExtension } = services;
  return (
    <Screen kind="tab" title="Settings">
      <ScrollContent>
        {premiumSection}
        <Section title="Units">
          <RowGroup>
            {UNIT_OPTIONS.map(({ units, ...texts }) => (
              <OptionRow
                key={units}
                {...texts}
                role="radio"
                isSelected={units === settings.units}
                onPress={() => updateSettings(database, { units })}
              />
            ))}
          </RowGroup>
        </Section>
        <Section title="Region">
          <RegionFields value={settings} onChange={(region) => updateSettings(database, region)} />
          <Text variant="caption" color="textMuted">
            Sets plant names, seasons and local rules, and which plants are likely. We never use GPS.
          </Text>
        </Section>
        <Section title="Reminders">{reminderSetting}</Section>
        <Section title="Your data">
          <RowGroup>
            <ListRow
              icon={ShieldCheck}
              title="Privacy"
              subtitle="Your scans stay on this device. Our server keeps nothing."
              onPress={() => router.navigate('/settings/privacy')}
            />
            <ListRow
              icon={Archive}
              title="Backup and export"
              subtitle="Move to another device, or get a spreadsheet"
              onPress={() => router.navigate('/settings/backup')}
            />
            <ListRow
              icon={Trash}
              title="Delete all data"
              isDestructive
              trailing={null}
              onPress={() => confirmAndDeleteAllData(services)}
            />
          </RowGroup>
        </Section>
        <Card title="AI disclaimer" icon={TriangleAlert}>
          <Text>{MESSAGES.disclaimer}</Text>
          <Text>
            The guides and chat answers were written by AI from published lawn advice. No agronomist has
            reviewed them.
          </Text>
        </Card>
        {SettingsExtension && <SettingsExtension />}
      </ScrollContent>
    </Screen>
  );
}
