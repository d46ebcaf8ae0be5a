import type { EmergencyContact, PoisonHelp } from '@lawn/agronomy';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { BulletList } from '@/components/bullet-list';
import { Banner, ListRow, RowGroup, Text, UserFacingError } from '@/ui';

async function callContact({ phoneNumber }: EmergencyContact): Promise<void> {
  try {
    await Linking.openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`);
  } catch {
    throw new UserFacingError(`Couldn't start the call — dial ${phoneNumber} on a phone`);
  }
}

export function PoisonHelpCard({ help: { title, steps, contacts } }: { help: PoisonHelp }): ReactNode {
  const [firstStep, ...otherSteps] = steps;
  return (
    <Banner tone="danger" icon={Siren} title={title}>
      {/* The numbers come first, since an open keyboard leaves room for little else. */}
      {contacts.length > 0 && (
        <RowGroup>
          {contacts.map((contact) => (
            <ListRow
              key={contact.name}
              role="link"
              aria-label={`Call ${contact.phoneNumber} ${contact.name}`}
              icon={Phone}
              title={contact.phoneNumber}
              subtitle={contact.name}
              trailing={null}
              onPress={() => callContact(contact)}
            />
          ))}
        </RowGroup>
      )}
      <Text variant="strong" selectable>
        {firstStep}
      </Text>
      <BulletList items={otherSteps} isSelectable />
    </Banner>
  );
}
