import type { IdentifyRequest, IdentifyResponse } from '@lawn/contract';
import { DINOV2_WEIGHTS, SIGLIP_HEADER, SIGLIP_IMAGE_TOWER } from '../models/encoder-files';
import { createImageEncoder, type EncoderOptions } from '../models/image-encoder';
import type { ModelFile } from '../models/model-store';
import { assessQuality } from './assess-quality';
import { buildResponse } from './build-response';
import { classifyEmbeddings } from './classifier';
import { loadClassifier } from './classifier-file';
import { decodeImage, parseImageUpload } from './decode-image';
import { fuseViews, type View } from './fuse-views';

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

  async function analyzeUploads(uploads: Buffer[]): Promise<View[]> {
    const views: View[] = [];
    // One image at a time: a large one takes hundreds of megabytes to decode, and inference uses every thread.
    for (const upload of uploads) {
      const image = await decodeImage(upload);
      const embeddings = await encoder.encodeImage(image);
      views.push({ ...classifyEmbeddings(classifier, embeddings), embeddings, defect: assessQuality(image) });
    }
    return views;
  }

  return {
    async identify({ image, additionalImages = [], lawnContext }, schedule) {
      const uploads = await Promise.all([image, ...additionalImages].map(parseImageUpload));
      const views = await schedule(() => analyzeUploads(uploads), uploads.length);
      return buildResponse(fuseViews(views), lawnContext);
    },
    close: encoder.close,
  };
}
