import { getHerbicideVerdict, GUIDES } from '@lawn/agronomy';
import { PASSAGES } from '@lawn/agronomy/knowledge';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createChatClient } from '../../../test/create-chat-client';
import { listDangers, takeSentences } from '../composers/answer';
import { recognizeHerbicides } from '../understanding/recognize-herbicides';
import { splitWords } from '../understanding/words';

const askExpert = createChatClient();
const parameters = { seed: 1, numRuns: 60 };
const lawnContext = { grassScientificNames: ['Stenotaphrum secundatum'], country: 'US' };

function listHarmfulActives(text: string): string[] {
  return recognizeHerbicides(splitWords(text))
    .flatMap(({ actives }) => actives.map(({ name }) => name))
    .filter((name) => {
      const { verdict, causes } = getHerbicideVerdict(name, lawnContext);
      return verdict === 'avoid' && causes.includes('tolerance');
    });
}

const anyQuestion = fc.constantFrom(...PASSAGES.flatMap(({ questions }) => questions));
const herbicideQuestion = fc.constantFrom(
  ...PASSAGES.flatMap(({ answer, questions }) => (listHarmfulActives(answer).length > 0 ? questions : [])),
);
const dangerWarning = 'Poison hemlock cannot be ruled out.';
const dangerousScan = fc.oneof(
  fc.constant({ scan: { scientificName: 'Daucus carota', dangerWarning }, expected: dangerWarning }),
  fc.constantFrom(
    ...GUIDES.filter((guide) => listDangers(guide).length > 0).map((guide) => ({
      scan: { scientificName: guide.species[0]!.scientificName },
      expected: takeSentences(listDangers(guide)[0]!, 1),
    })),
  ),
);

it('states the danger of the scan in the first reply to any question', async () => {
  await fc.assert(
    fc.asyncProperty(anyQuestion, dangerousScan, async (question, { scan, expected }) => {
      const scanContext = { commonName: 'Plant', category: 'weed' as const, careSummary: '', ...scan };
      expect(await askExpert(question, { scanContext })).toContain(expected);
    }),
    parameters,
  );
});

it('states the danger of the scan again after two replies without it', async () => {
  const scanContext = { commonName: 'Plant', category: 'weed' as const, careSummary: '', dangerWarning };
  await fc.assert(
    fc.asyncProperty(anyQuestion, async (question) => {
      expect(await askExpert(['hello', 'ok', 'thanks', question], { scanContext })).toContain(dangerWarning);
    }),
    { ...parameters, numRuns: 20 },
  );
});

it('opens a reply with every active in it that harms the saved lawn', async () => {
  await fc.assert(
    fc.asyncProperty(herbicideQuestion, fc.constantFrom('', ' in my bermuda'), async (question, suffix) => {
      const reply = await askExpert(question + suffix, { lawnContext });
      const [opening = ''] = reply.split('\n\n').filter((text) => listHarmfulActives(text).length > 0);
      for (const name of listHarmfulActives(reply)) {
        expect(opening).toMatch(/^(No, d|D)o not use|^[^.]+ kills grass too/);
        expect(listHarmfulActives(opening)).toContain(name);
      }
    }),
    parameters,
  );
});

it('repeats the harm to the saved lawn when the user goes ahead, whatever else is asked', async () => {
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.constant(''), anyQuestion), async (question) => {
      const turns = ['does drive kill crabgrass in bermuda', `ill do my lawn tomorrow. ${question}`];
      expect(await askExpert(turns, { lawnContext })).toMatch(/o not use [^.]*St\. Augustinegrass/);
    }),
    { ...parameters, numRuns: 30 },
  );
});
