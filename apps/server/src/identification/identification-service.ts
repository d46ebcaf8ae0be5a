import type { IdentifyRequest, IdentifyResponse } from '@lawn/contract';
import { DINOV2_WEIGHTS, SIGLIP_HEADER, SIGLIP_IMAGE_TOWER } from '../models/encoder-files';
import { createImageEncoder, type EncoderOptions } from '../models/image-encoder';
import type { ModelFile } from '../models/model-store';
import { assessQuality } from './assess-quality';
import { buildResponse } from './build-response';
import { classifyEmbeddings, loadClassifier, normalizeDistribution, type Distribution } from './classifier';
import { decodeImage, parseImageUpload } from './decode-image';

export const IDENTIFICATION_MODEL_FILES: ModelFile[] = [DINOV2_WEIGHTS, SIGLIP_HEADER, SIGLIP_IMAGE_TOWER];

export interface IdentificationService {
  /** Rejects an invalid upload with an ApiError before it calls `schedule`, which queues the inference. */
  identify(
    request: IdentifyRequest,
    schedule: <Result>(task: () => Promise<Result>, photoCount: number) => Promise<Result>,
  ): Promise<IdentifyResponse>;
  close(): Promise<void>;
}

export async function createIdentificationService(options: EncoderOptions): Promise<IdentificationService> {
  const classifier = await loadClassifier();
  const encoder = await createImageEncoder(options);

  return {
    async identify({ image, additionalImages = [], lawnContext }, schedule) {
      const uploads = await Promise.all([image, ...additionalImages].map(parseImageUpload));
      return schedule(async () => {
        const images = await Promise.all(uploads.map(decodeImage));
        const views: Distribution[] = [];
        for (const decoded of images)
          views.push(classifyEmbeddings(classifier, await encoder.encodeImage(decoded)));
        const fused = normalizeDistribution(
          [...views[0]!.keys()].map((label) => [
            label,
            views.reduce((product, view) => product * view.get(label)! ** (views.length ** -0.5), 1),
          ]),
        );
        return buildResponse(fused, assessQuality(images[0]!), lawnContext);
      }, uploads.length);
    },
    close: encoder.close,
  };
}
