import { afterAll, beforeAll } from 'vitest';
import { runConversation } from '../scripts/evaluate-chat/questions';
import { createChatService } from '../src/chat/chat-service';
import { createModelStoreFromEnvironment } from '../src/models/model-store';

/** Loads the real model for a test file. The returned function sends turns and resolves to the last reply. */
export function createChatClient() {
  let service;
  beforeAll(async () => {
    service = await createChatService({ modelStore: createModelStoreFromEnvironment() });
  });
  afterAll(() => service.close());
  return async (turns, context = {}) => {
    const messages = await runConversation(service, { turns: [turns].flat(), ...context });
    return messages.at(-1).text.replaceAll('**', '');
  };
}
