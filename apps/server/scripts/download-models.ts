import { CHAT_MODEL_FILES } from '../src/chat/chat-service';
import { IDENTIFICATION_MODEL_FILES } from '../src/identification/identification-service';
import { ModelStoreError } from '../src/models/model-file';
import { createModelStoreFromEnvironment } from '../src/models/model-store';
import { ConfigurationError } from '../src/parse-environment';

try {
  const modelStore = createModelStoreFromEnvironment();
  const files = [...CHAT_MODEL_FILES, ...IDENTIFICATION_MODEL_FILES];
  await Promise.all(files.map((file) => modelStore.getFilePath(file)));
  console.log(`Verified ${files.length} model files in ${modelStore.directory}`);
} catch (error) {
  if (!(error instanceof ModelStoreError || error instanceof ConfigurationError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
