import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { InferenceSession as OnnxSession } from 'onnxruntime-node';
import PQueue from 'p-queue';

export interface Tensor<Data = Float32Array> {
  data: Data;
  dims: readonly number[];
}

export interface InferenceSession {
  /** Takes and returns tensors by graph name. Concurrent calls run in order. */
  run(inputs: Record<string, Tensor<Float32Array | BigInt64Array>>): Promise<Record<string, Tensor>>;
  release(): Promise<void>;
}

/**
 * Loads an ONNX model in its own worker thread, because onnxruntime-node blocks the calling thread
 * while it loads or runs a model. An idle session does not keep the process alive.
 */
export async function createInferenceSession(
  modelPath: string,
  { threadCount }: { threadCount: number },
): Promise<InferenceSession> {
  // The native library reads the process environment, which a worker thread cannot modify.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const sessionOptions: OnnxSession.SessionOptions = {
    intraOpNumThreads: threadCount,
    extra: {
      session: {
        // Threads that spin after a run take cores from the session that runs next.
        force_spinning_stop: '1',
        // Arithmetic on denormal values, such as the smallest attention weights, is slow.
        set_denormal_as_zero: '1',
      },
    },
  };
  const worker = new Worker(new URL('./inference-worker.js', import.meta.url), {
    workerData: { modelPath, sessionOptions },
    execArgv: [],
  });
  await once(worker, 'message');
  worker.unref();
  const queue = new PQueue({ concurrency: 1 });

  return {
    run: (inputs) =>
      queue.add(async () => {
        worker.postMessage(inputs);
        const [{ outputs, error }] = await once(worker, 'message');
        if (error) throw error;
        return outputs;
      }),
    async release() {
      await queue.add(() => worker.terminate());
    },
  };
}
