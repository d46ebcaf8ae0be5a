import { collectHazards } from '@lawn/agronomy';
import { describe, expect, it } from 'vitest';
import { createChatClient } from '../../../test/create-chat-client';

const askExpert = createChatClient();

describe('a scan with a dangerous look-alike', () => {
  const [{ text: dangerWarning }] = collectHazards('daucus-carota', [
    { taxonId: 'daucus-carota', probability: 0.7 },
    { taxonId: 'conium-maculatum', probability: 0.2 },
  ]);
  const scanContext = {
    commonName: 'Wild carrot',
    scientificName: 'Daucus carota',
    category: 'weed',
    careSummary: '',
    confidence: 'medium',
    dangerWarning,
  };

  it.each(['how do I get rid of it', 'is it safe for my dog', 'can I just pull it', 'how do I recognise it'])(
    'opens the reply to "%s" with its warning',
    async (question) => {
      const answer = await askExpert(question, { scanContext });
      expect(answer).toMatch(/^[^.]*hemlock cannot be ruled out/i);
      expect(answer).toContain('Don’t touch it');
    },
  );

  it('warns when the scan names no plant', async () => {
    const unnamedScan = {
      ...scanContext,
      commonName: 'Other plant',
      scientificName: null,
      category: 'other',
    };
    expect(await askExpert('how do I get rid of it', { scanContext: unnamedScan })).toMatch(/hemlock/i);
  });

  it.each(['how do I get rid of clover', 'how often should I water the lawn', 'thanks'])(
    'adds no warning to "%s"',
    async (question) => {
      expect(await askExpert(question, { scanContext })).not.toMatch(/hemlock/i);
    },
  );
});
