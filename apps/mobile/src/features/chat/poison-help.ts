import { buildPoisonHelp, detectEmergency, type PoisonHelp } from '@lawn/agronomy';

export { formatPoisonHelp } from '@lawn/agronomy';

/** Returns first aid and phone numbers when `text` reports an emergency. */
export function findPoisonHelp(text: string, country: string | null): PoisonHelp | undefined {
  const emergency = detectEmergency(text);
  return emergency && buildPoisonHelp(emergency, country ?? undefined);
}
