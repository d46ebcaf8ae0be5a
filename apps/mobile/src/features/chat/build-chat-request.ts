import { formatCardText } from '@lawn/agronomy';
import {
  isDanger,
  LIMITS,
  scanContextSchema,
  type ChatRequest,
  type LawnContext,
  type ScanContext,
} from '@lawn/contract';
import { getMessages, type Question } from '@/database/messages';
import type { Scan } from '@/database/records';
import { getScan } from '@/database/scans';
import type { Services } from '@/services/services';
import { getLawnContext } from '@/state/lawn-context';
import { buildScanGuide, getScanName } from '@/state/scan-guide';
import { truncateText } from './truncate-text';

const MAX_NAME_LENGTH = scanContextSchema.shape.commonName.maxLength!;
const MAX_TEXT_LENGTHS = { user: LIMITS.chatMessageLength, assistant: LIMITS.chatAnswerLength };

function buildScanContext(scan: Scan, lawnContext: LawnContext): ScanContext {
  const { hazards, cards } = buildScanGuide(scan, lawnContext);
  const paragraphs = [
    ...hazards.map(({ text }) => text),
    ...cards.map((card) => `${card.title}: ${formatCardText(card)}`),
  ];
  const danger = hazards.find(isDanger);
  return {
    commonName: truncateText(getScanName(scan, lawnContext.country), MAX_NAME_LENGTH),
    scientificName: scan.scientificName && truncateText(scan.scientificName, MAX_NAME_LENGTH),
    category: scan.category,
    confidence: scan.confidence,
    dangerWarning: danger && truncateText(danger.text, LIMITS.chatMessageLength),
    careSummary: truncateText(paragraphs.join('\n'), LIMITS.chatAnswerLength),
  };
}

/** Builds the request for `question`, which must not be `sent` yet. Unanswered messages are left out. */
export async function buildChatRequest(
  services: Services,
  { text, conversation }: Question,
): Promise<ChatRequest> {
  const previousMessages = await getMessages(services.database, {
    conversationId: conversation.id,
    status: 'sent',
    limit: LIMITS.chatContextMessages - 1,
  });
  const scan = await getScan(services.database, conversation.scanId);
  const lawnContext = await getLawnContext(services, conversation.lawnId);
  return {
    messages: [
      ...previousMessages.map((message) => ({
        role: message.role,
        text: truncateText(message.text, MAX_TEXT_LENGTHS[message.role]),
      })),
      { role: 'user', text },
    ],
    scanContext: scan ? buildScanContext(scan, lawnContext) : undefined,
    lawnContext,
  };
}
