import { LIMITS } from '@lawn/contract';
import Camera from 'lucide-react-native/icons/camera';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { Column, ListRow, RowGroup, Text } from '@/ui';

export function BenefitList(): ReactNode {
  return (
    <Column gap="sm">
      <RowGroup>
        <ListRow
          icon={Camera}
          title="Unlimited scans"
          subtitle={`The free plan has ${LIMITS.freeScansPerDay} a day`}
        />
        <ListRow
          icon={MessageCircle}
          title="Unlimited expert chat"
          subtitle={`The free plan has ${LIMITS.freeChatMessagesPerDay} messages a day`}
        />
      </RowGroup>
      <Text variant="caption" color="textMuted" isCentered>
        Care guides, history and PDF export are free for everyone.
      </Text>
    </Column>
  );
}
