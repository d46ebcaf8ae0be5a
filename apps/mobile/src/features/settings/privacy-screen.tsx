import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { BulletList } from '@/components/bullet-list';
import { updateSettings } from '@/database/settings';
import { useServices } from '@/services/services';
import { useServerHealth } from '@/state/use-server-health';
import { useSettings } from '@/state/use-settings';
import { Button, Card, Screen, ScrollContent, Text } from '@/ui';

const SENT_DATA = [
  'For a scan: the photo, with its location and other hidden details removed.',
  'For a chat message: the recent messages of that chat, and the name and guide of its scan.',
  "With both: your region, units and date, and the lawn's grass, size, sun and seeding date. Never its name or your notes.",
  'For Premium: your store receipt, which we check with Apple or Google.',
];

export function PrivacyScreen(): ReactNode {
  const { database } = useServices();
  const { acceptedChatProvider } = useSettings();
  const chatProvider = useServerHealth()?.thirdPartyChatProvider ?? acceptedChatProvider;
  return (
    <Screen title="Privacy">
      <ScrollContent>
        <Card title="Kept on this device" icon={Smartphone}>
          <Text>
            Your scans, photos, notes, chats and lawns are stored only here, outside your phone’s cloud
            backup. They go elsewhere only when you export them.
          </Text>
        </Card>
        <Card title="Sent to our server" icon={Server}>
          <BulletList items={SENT_DATA} />
          <Text>
            The server uses these to answer, then discards them. If you report an answer, that one question
            and answer are emailed to us.
          </Text>
        </Card>
        {chatProvider ? (
          <Card title="Chat provider" icon={MessageCircle}>
            <Text>{`With your permission, our server passes chat messages to ${chatProvider}, whose own privacy policy applies to them. It never gets your photos.`}</Text>
            {acceptedChatProvider ? (
              <Button
                label="Withdraw permission"
                variant="secondary"
                onPress={() => updateSettings(database, { acceptedChatProvider: null })}
              />
            ) : null}
          </Card>
        ) : null}
        <Card title="Never collected" icon={EyeOff}>
          <Text>There is no account, advertising, analytics or GPS.</Text>
        </Card>
      </ScrollContent>
    </Screen>
  );
}
