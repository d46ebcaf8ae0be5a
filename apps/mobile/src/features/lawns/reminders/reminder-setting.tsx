import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState, type ReactNode } from 'react';
import { Linking, Switch } from 'react-native';
import { updateSettings } from '@/database/settings';
import { ARE_REMINDERS_SUPPORTED } from '@/platform/reminders';
import { useServices } from '@/services/services';
import { useSettings } from '@/state/use-settings';
import { APP_NAME, Banner, Button, ListRow, RowGroup, showErrorToast, Text, useColors } from '@/ui';
import { useReminderPermission } from './use-reminder-permission';

const TITLE = 'Monthly reminder';

function ReminderSwitch(): ReactNode {
  const { database } = useServices();
  const { remindersEnabled } = useSettings();
  const { primary } = useColors();
  const { isGranted, requestPermission } = useReminderPermission();
  const [isRefused, setIsRefused] = useState(false);

  async function setRemindersEnabled(isRequested: boolean): Promise<void> {
    const isEnabled = isRequested && (await requestPermission());
    setIsRefused(isRequested && !isEnabled);
    await updateSettings(database, { remindersEnabled: isEnabled });
  }

  const toggle = (
    <Switch
      aria-label={TITLE}
      value={remindersEnabled}
      trackColor={{ true: primary }}
      onValueChange={(value) => setRemindersEnabled(value).catch(showErrorToast)}
    />
  );
  return (
    <>
      <RowGroup>
        <ListRow
          icon={Bell}
          title={TITLE}
          subtitle="The month's lawn jobs, on the morning of the 1st"
          trailing={toggle}
        />
      </RowGroup>
      {isGranted === false && (isRefused || remindersEnabled) && (
        <Banner tone="caution" icon={BellOff} title="Notifications are off">
          <Text>{`Reminders need them. Allow notifications for ${APP_NAME} in your phone's settings.`}</Text>
          <Button label="Open settings" variant="secondary" onPress={() => Linking.openSettings()} />
        </Banner>
      )}
    </>
  );
}

export function ReminderSetting(): ReactNode {
  if (ARE_REMINDERS_SUPPORTED) return <ReminderSwitch />;
  return (
    <RowGroup>
      <ListRow icon={Bell} title={TITLE} subtitle="Reminders are in the phone app" />
    </RowGroup>
  );
}
