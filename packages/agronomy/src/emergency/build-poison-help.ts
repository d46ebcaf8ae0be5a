import contactFile from '../../data/emergency/contacts.json';
import type { Emergency } from './detect-emergency';

export interface EmergencyContact {
  name: string;
  phoneNumber: string;
}

export interface PoisonHelp {
  title: string;
  steps: string[];
  contacts: EmergencyContact[];
}

type Victim = Emergency['victims'][number];
type Service = Victim | 'crisis';
type CountryContacts = Record<Service, EmergencyContact[]> & { label: string; emergencyNumber: string };

const CONTACTS_BY_COUNTRY: Record<string, CountryContacts> = contactFile;

const NO_VOMITING_STEP = 'Do not make them vomit, and give nothing by mouth unless you are told to.';
const SAMPLE_STEP =
  'If a product, plant or mushroom is involved, keep the label or a sample, and note the time and amount.';

const FIRST_AID_STEPS: Record<Exclude<Emergency['kind'], 'self_harm'>, string[]> = {
  critical: ['Keep them still and stay with them. Press firmly on any bleeding.', NO_VOMITING_STEP],
  injury: [
    'Switch off any machine. Press firmly on bleeding with a clean cloth, and cool a burn under running water for 20 minutes.',
    'Do not pull out anything that is stuck in a wound or an eye, and do not rub or press the eye.',
  ],
  swallowed: [
    'Wipe or rinse out anything left in the mouth, and wash any off the skin with soap and water.',
    NO_VOMITING_STEP,
  ],
  eye: ['Rinse the open eye at once with clean, running water for at least 15 minutes.'],
  inhaled: ['Get into fresh air at once, and stay away from the fumes.'],
  skin: ['Take off anything it has soaked, and wash the skin with soap and running water for 15 minutes.'],
  symptoms: ['Stop, move into fresh air and wash anything off the skin.', NO_VOMITING_STEP],
};

/** For an unknown country, lists the first number of each supported one. Another country has none. */
function listContacts(services: readonly Service[], country?: string): EmergencyContact[] {
  if (country) return services.flatMap((service) => CONTACTS_BY_COUNTRY[country]?.[service] ?? []);
  return services.flatMap((service) =>
    Object.values(CONTACTS_BY_COUNTRY).flatMap((contacts) =>
      contacts[service]
        .slice(0, 1)
        .map((contact) => ({ ...contact, name: `${contacts.label}: ${contact.name}` })),
    ),
  );
}

/** True when an ambulance or a vet comes before a poison line. */
function isUrgent(kind: Emergency['kind']): boolean {
  return kind === 'critical' || kind === 'injury';
}

function describeCall({ kind, victims }: Emergency, victim: Victim, emergencyNumber: string): string {
  if (victim === 'pet') {
    // "He" or "she" alone counts as both victims, so there may be no animal.
    if (victims.length > 1) return 'If an animal is affected, call a vet now.';
    return isUrgent(kind)
      ? 'Take your pet to the nearest vet now, and phone on the way.'
      : 'Call your vet or an animal poison line now. Do not wait, even if the animal seems well: some poisons take hours to show.';
  }
  if (kind === 'injury')
    return `Call ${emergencyNumber} now for heavy bleeding, a deep cut, a large burn, an eye injury or anyone trapped. For a smaller wound, see a doctor today.`;
  return kind === 'critical'
    ? `Call ${emergencyNumber} for an ambulance now. For an allergic reaction, use their adrenaline pen if they have one.`
    : `Call a poison centre or doctor now, and do not wait to see how it goes. For trouble breathing, a fit or drowsiness, call ${emergencyNumber}.`;
}

/** Builds first aid and phone numbers. `country` is an ISO 3166-1 alpha-2 code. */
export function buildPoisonHelp({ kind, victims }: Emergency, country?: string): PoisonHelp {
  const localNumber = CONTACTS_BY_COUNTRY[country ?? '']?.emergencyNumber;
  const emergencyNumber = localNumber ?? 'your emergency number (such as 911, 999, 112 or 000)';
  const hasPerson = victims.includes('person');
  const ambulance =
    localNumber && hasPerson ? [{ name: 'Emergency services', phoneNumber: localNumber }] : [];
  if (kind === 'self_harm') {
    return {
      title: 'Please talk to someone now',
      steps: [
        'You do not have to face this alone. A crisis line will listen at any hour, and findahelpline.com lists one for most countries.',
        `If you have taken anything or are in danger, call ${emergencyNumber} now.`,
        'Move away from anything that could hurt you, and ask someone you trust to stay with you.',
      ],
      contacts: [...listContacts(['crisis'], country), ...ambulance],
    };
  }
  const contacts = listContacts(victims, country);
  const callSteps = victims.map((victim) => describeCall({ kind, victims }, victim, emergencyNumber));
  const personTitle = isUrgent(kind) ? 'Get emergency help now' : 'Get poison help now';
  return {
    title: hasPerson ? personTitle : 'Call a vet now',
    steps: [
      // Seconds count for an eye, so rinsing comes before the call.
      ...(kind === 'eye' ? [...FIRST_AID_STEPS.eye, ...callSteps] : [...callSteps, ...FIRST_AID_STEPS[kind]]),
      ...(kind === 'injury' ? [] : [SAMPLE_STEP]),
    ],
    contacts: isUrgent(kind) ? [...ambulance, ...contacts] : [...contacts, ...ambulance],
  };
}

/** Formats first aid and phone numbers as a chat reply. */
export function formatPoisonHelp({ title, steps, contacts }: PoisonHelp): string {
  const contactLines = contacts.map(({ name, phoneNumber }) => `- ${name}: **${phoneNumber}**`);
  return [`**${title}**`, ...steps, contactLines.join('\n')].join('\n\n').trim();
}
