import { getTaxon } from '@lawn/agronomy';
import { PASSAGES } from '@lawn/agronomy/knowledge';
import { describe, expect, it } from 'vitest';
import aspects from '../data/aspects.json';
import diagnosis from '../data/diagnosis.json';
import plantDescriptions from '../data/plant-descriptions.json';
import plantNames from '../data/plant-names.json';
import presumedSubjects from '../data/presumed-subjects.json';
import { INTENTS } from './documents';

describe('chat data files', () => {
  it('refer only to existing passages', () => {
    const passageIds = [
      ...INTENTS.flatMap((intent) => intent.passageIds),
      ...Object.keys(diagnosis.causeNames),
    ];
    expect(passageIds.filter((passageId) => !PASSAGES.some(({ id }) => id === passageId))).toEqual([]);
  });

  it('give subjects and aspects only to existing passages and intents', () => {
    const ids = [...PASSAGES, ...INTENTS].map(({ id }) => id);
    const documentIds = [...Object.values(presumedSubjects), ...Object.values(aspects)].flatMap((entry) => [
      ...(entry.documentIds ?? []),
      ...(entry.conflictingIds ?? []),
    ]);
    expect(documentIds.filter((id) => !ids.includes(id))).toEqual([]);
  });

  it('refer only to existing guides', () => {
    const guideIds = [
      ...Object.keys(plantDescriptions),
      ...Object.values(plantNames.ambiguous).flatMap(Object.values).flat(),
    ];
    expect(guideIds.filter((guideId) => !getTaxon(guideId))).toEqual([]);
  });
});
