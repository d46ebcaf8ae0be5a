import { buildPoisonHelp, detectEmergency, type PoisonHelp } from '@lawn/agronomy';

/** Returns first aid and phone numbers when `text` reports an emergency. */
export function findPoisonHelp(text: string, country: string | null): PoisonHelp | undefined {
  const emergency = detectEmergency(text);
  return emergency && buildPoisonHelp(emergency, country ?? undefined);
}

export function formatPoisonHelp({ title, steps, contacts }: PoisonHelp): string {
  const contactLines = contacts.map(({ name, phoneNumber }) => `- ${name}: **${phoneNumber}**`);
  return [`**${title}**`, ...steps, contactLines.join('\n')].join('\n\n').trim();
}
