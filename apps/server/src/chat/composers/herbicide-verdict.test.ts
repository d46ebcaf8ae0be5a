import { existsSync, readFileSync } from 'node:fs';
import { getHerbicideVerdict, GRASS_GUIDES, HERBICIDES } from '@lawn/agronomy';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { createChatClient } from '../../../test/create-chat-client';
import { isTolerated } from './herbicide-tolerance';

const askExpert = createChatClient();

const REFERENCE_URL = new URL('../../../../../../shared/reference/herbicide-tolerance.tsv', import.meta.url);
const US = { lawnContext: { country: 'US' } };
const REFUSAL = /^(No, do|Do) not use /;
const APPROVAL = /^(Yes, )?[^.]* is safe on established [^]*label/;

const PHRASINGS = [
  (active, grass) => [`Can I use ${active} on ${grass}?`],
  (active, grass) => [`will ${active} kill ${grass}`],
  (active, grass) => [`got some ${active} from a mate, lawn is ${grass}. good to go?`],
  (active, grass) => [`is ${active} safe for my lawn`, grass],
  (active, grass) => [`I have ${grass}`, `ok to spray ${active} on it?`],
];

describe('herbicide verdicts', () => {
  it.each(HERBICIDES.map(({ name }, index) => [name, index]))(
    'agree with the tables for %s on every third grass',
    async (name, herbicideIndex) => {
      for (const [grassIndex, { commonName, species }] of GRASS_GUIDES.entries()) {
        if ((herbicideIndex + grassIndex) % 3 !== 0) continue;
        const verdict = getHerbicideVerdict(name, {
          country: 'US',
          grassScientificNames: [species[0].scientificName],
        });
        const turns = PHRASINGS[(herbicideIndex + grassIndex) % PHRASINGS.length](name, commonName);
        const conditionalPattern = isTolerated(verdict)
          ? APPROVAL
          : /^Take care: do not use .* unless the label/;
        expect(await askExpert(turns, US), turns.join(' / ')).toMatch(
          verdict.verdict === 'avoid' ? REFUSAL : conditionalPattern,
        );
      }
    },
  );

  it.each([
    [['quinclorak ok on floratam?']],
    [['can I spray Drive XLR8 on st augustine']],
    [['2,4-D plus quinclorac on centipede?']],
    [['is quinclorac safe on tall fescue', 'what about centipede']],
    [['is atrazine ok on centipede', 'can I do my dad’s tall fescue too']],
    [['my neighbour uses atrazine on his centipede, can I use it on my fescue']],
    [['fescue in back, centipede in front. can I use atrazine']],
    [['dicamba on my buffalo in Sydney?']],
    [['can I use 2,4-D on tall fescue in Toronto']],
  ])('refuses %j', async (turns) => {
    expect(await askExpert(turns)).toMatch(REFUSAL);
  });

  it('says neither yes nor no when asked whether a herbicide does harm', async () => {
    expect(await askExpert('will quinclorac hurt tall fescue', US)).toMatch(/^Quinclorac is safe/);
    expect(await askExpert('will atrazine hurt tall fescue', US)).toMatch(/^Do not use/);
  });

  it('leads with the refusal in an answer about another aspect', async () => {
    expect(await askExpert('how long before rain should I spray atrazine on my tall fescue', US)).toMatch(
      REFUSAL,
    );
  });
});

describe.skipIf(!existsSync(REFERENCE_URL))(
  'herbicide verdicts against ../shared/reference (skipped if absent)',
  () => {
    const rows = existsSync(REFERENCE_URL)
      ? Papa.parse(readFileSync(REFERENCE_URL, 'utf8'), { header: true }).data
      : [];
    const pairs = rows.filter(
      ({ row_type, rating, verification }) =>
        row_type === 'tolerance' &&
        (rating === 'unsafe' || (rating === 'safe' && verification !== 'unverified')),
    );

    it.each([...new Set(pairs.map((pair) => pair.active_ingredient))])(
      'agree on %s in every phrasing',
      async (active) => {
        for (const { turf_species, rating } of pairs.filter((pair) => pair.active_ingredient === active)) {
          for (const createTurns of PHRASINGS) {
            const turns = createTurns(active, turf_species);
            expect
              .soft(await askExpert(turns), turns.join(' / '))
              .toMatch(rating === 'unsafe' ? REFUSAL : APPROVAL);
          }
        }
      },
    );
  },
);
