import { describe, expect, it } from 'vitest';
import { buildPoisonHelp, formatPoisonHelp } from './build-poison-help';

const listNumbers = (kind, victim, country) =>
  buildPoisonHelp({ kind, victims: [victim] }, country).contacts.map(({ phoneNumber }) => phoneNumber);

describe('buildPoisonHelp', () => {
  it.each([
    ['US', ['1-800-222-1222', '911']],
    ['CA', ['1-844-764-7669', '1-800-463-5060', '911']],
    ['GB', ['111', '999']],
    ['IE', ['01 809 2166', '112']],
    ['AU', ['13 11 26', '000']],
    ['NZ', ['0800 764 766', '111']],
  ])('lists the poison line and the emergency number of %s', (country, expected) => {
    expect(listNumbers('swallowed', 'person', country)).toEqual(expected);
  });

  it('puts the emergency number first for a critical sign', () => {
    expect(listNumbers('critical', 'person', 'AU')[0]).toBe('000');
  });

  it('gives first aid for a wound, and none for poison, after an injury', () => {
    const { steps } = buildPoisonHelp({ kind: 'injury', victims: ['person'] }, 'US');
    expect(steps.join(' ')).toMatch(/^Call 911 .*Press firmly/);
    expect(steps.join(' ')).not.toContain('vomit');
  });

  it('sends a pet to a vet and warns against vomiting', () => {
    const { steps } = buildPoisonHelp({ kind: 'swallowed', victims: ['pet'] }, 'GB');
    expect(steps.join(' ')).toMatch(/your vet.*Do not make them vomit/);
    expect(listNumbers('swallowed', 'pet', 'GB')).toEqual(['01202 509000']);
  });

  it('gives a crisis line for self-harm', () => {
    expect(listNumbers('self_harm', 'person', 'US')).toEqual(['988', '911']);
  });

  it('labels each number when the country is unknown', () => {
    const { contacts } = buildPoisonHelp({ kind: 'eye', victims: ['person'] });
    expect(contacts).toHaveLength(6);
    expect(contacts[0]).toEqual({ name: 'US: Poison Help', phoneNumber: '1-800-222-1222' });
  });

  it('gives steps but no foreign number in an unsupported country', () => {
    const { steps, contacts } = buildPoisonHelp({ kind: 'skin', victims: ['person'] }, 'DE');
    expect(contacts).toEqual([]);
    expect(steps[0]).toContain('112');
  });
});

describe('formatPoisonHelp', () => {
  it('puts the title first and a list of numbers last', () => {
    const text = formatPoisonHelp(buildPoisonHelp({ kind: 'eye', victims: ['person'] }, 'AU'));
    expect(text).toMatch(/^\*\*Get poison help now\*\*\n\nRinse[^]*\n- Emergency services: \*\*000\*\*$/);
  });
});
