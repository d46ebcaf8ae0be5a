// Plain JavaScript, because Node 20 applies no TypeScript loader to worker threads.
// A bundle must ship this file beside the one that contains inference-session.ts.
import { parentPort, workerData } from 'node:worker_threads';
import { InferenceSession, Tensor } from 'onnxruntime-node';

const session = await InferenceSession.create(workerData.modelPath, workerData.sessionOptions);

function mapValues(record, mapValue) {
  return Object.fromEntries(Object.entries(record).map(([name, value]) => [name, mapValue(value)]));
}

parentPort.on('message', async (inputs) => {
  try {
    const outputs = await session.run(mapValues(inputs, ({ data, dims }) => new Tensor(data, dims)));
    parentPort.postMessage({ outputs: mapValues(outputs, ({ data, dims }) => ({ data, dims })) });
  } catch (error) {
    parentPort.postMessage({ error });
  }
});
parentPort.postMessage('ready');
