import { formatNumber } from '@lawn/agronomy';
import { LIMITS } from '@lawn/contract';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useQuota } from '@/state/use-quota';
import { Icon, layoutStyles, MESSAGES, Row, Text } from '@/ui';

const COUNTER_MIN_LENGTH = 0.8 * LIMITS.chatMessageLength;
const LOW_QUOTA_COUNT = 3;

function describeQuota(remainingCount: number): string | undefined {
  if (remainingCount > LOW_QUOTA_COUNT) return undefined;
  return `${remainingCount || 'No'} free ${remainingCount === 1 ? 'message' : 'messages'} left today`;
}

interface ComposerStatusProps {
  textLength: number;
  isOffline: boolean;
  isEmergency: boolean;
}

/** Says what limits sending. It renders nothing while no limit is near. */
export function ComposerStatus({ textLength, isOffline, isEmergency }: ComposerStatusProps): ReactNode {
  const remainingCount = useQuota()?.remainingChatMessages ?? Infinity;
  const isTooLong = textLength > LIMITS.chatMessageLength;
  const hasCounter = textLength >= COUNTER_MIN_LENGTH;

  function getNotice(): string | undefined {
    if (isOffline) return MESSAGES.offline;
    if (isTooLong) return 'Too long to send — shorten it';
    return isEmergency ? 'Emergency help is always free' : describeQuota(remainingCount);
  }

  const notice = getNotice();
  if (!notice && !hasCounter) return null;
  const color = isTooLong ? 'danger' : 'textMuted';
  return (
    <Row>
      {isOffline && <Icon glyph={WifiOff} color={color} size={16} />}
      <Text role="status" variant="caption" color={color} style={layoutStyles.fill}>
        {notice}
      </Text>
      {hasCounter && (
        <Text variant="caption" color={color}>
          {`${formatNumber(textLength)} / ${formatNumber(LIMITS.chatMessageLength)}`}
        </Text>
      )}
    </Row>
  );
}
