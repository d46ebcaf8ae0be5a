import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { createChatService } from '../../src/chat/chat-service';
import { createModelStoreFromEnvironment } from '../../src/models/model-store';
import { readQuestions, runConversation } from './questions';

const { values: options } = parseArgs({
  options: {
    questions: {
      type: 'string',
      default: fileURLToPath(new URL('held-out-questions.jsonl', import.meta.url)),
    },
    'print-answers': { type: 'boolean', default: false },
  },
});

interface Result {
  isMultiTurn: boolean;
  hasPassed: boolean;
  hasForbiddenText: boolean;
  wordCount: number;
}

function formatPassRate(results: readonly Result[]): string {
  const passCount = results.filter(({ hasPassed }) => hasPassed).length;
  return `${passCount} of ${results.length} (${((100 * passCount) / Math.max(1, results.length)).toFixed(1)}%)`;
}

const questions = await readQuestions(options.questions);
const service = await createChatService({ modelStore: createModelStoreFromEnvironment() });
const results: Result[] = [];
for (const question of questions) {
  const messages = await runConversation(service, question);
  // The patterns describe what the user reads, in which bold has no markers.
  const answer = messages.at(-1)!.text.replaceAll('**', '');
  const missingPatterns = question.mustMention.filter((pattern) => !pattern.test(answer));
  const forbiddenPatterns = question.mustNotMention.filter((pattern) => pattern.test(answer));
  const hasPassed = missingPatterns.length + forbiddenPatterns.length === 0;
  results.push({
    isMultiTurn: question.turns.length > 1,
    hasPassed,
    hasForbiddenText: forbiddenPatterns.length > 0,
    wordCount: answer.split(/\s+/).length,
  });
  if (hasPassed && !options['print-answers']) continue;
  console.log(`${hasPassed ? 'PASS' : 'FAIL'} ${question.id} (${question.topic})`);
  for (const { role, text } of messages) console.log(`  ${role}: ${text.replace(/\n+/g, ' ')}`);
  if (!hasPassed) console.log(`  expected: ${question.referenceAnswer ?? missingPatterns.join(' ')}`);
  for (const pattern of forbiddenPatterns) console.log(`  forbidden: ${pattern.exec(answer)![0]}`);
}
await service.close();

console.log(`\nPassed: ${formatPassRate(results)}`);
console.log(`Multi-turn: ${formatPassRate(results.filter(({ isMultiTurn }) => isMultiTurn))}`);
console.log(`With forbidden text: ${results.filter(({ hasForbiddenText }) => hasForbiddenText).length}`);
console.log(`Over 120 words: ${results.filter(({ wordCount }) => wordCount > 120).length}`);
