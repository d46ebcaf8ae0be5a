import type { ModelFile } from './model-file';

export const DINOV2_WEIGHTS: ModelFile = {
  repository: 'facebook/dinov2-large',
  revision: '47b73eefe95e8d44ec3623f8890bd894b6ea2d6c',
  fileName: 'model.safetensors',
  byteCount: 1_217_522_888,
  sha256: '399fba97a95f22c36834418bc69373364a99af3a1153da1c0fb31db567c92e23',
};

/** Both towers. Only training downloads the whole file. */
export const SIGLIP_WEIGHTS: ModelFile = {
  repository: 'google/siglip2-base-patch16-224',
  revision: '75de2d55ec2d0b4efc50b3e9ad70dba96a7b2fa2',
  fileName: 'model.safetensors',
  byteCount: 1_500_800_904,
  sha256: '612923381c76ec5a9bed335d1c48827e3f2e506ac31b044b63b2031fadee6a0b',
};

export const SIGLIP_HEADER: ModelFile = {
  ...SIGLIP_WEIGHTS,
  byteOffset: 0,
  byteCount: 49_024,
  sha256: '167617e55db5fb474d2078c2644c8cf53bc326a7a79b738054dd1f6acdd00777',
};

export const SIGLIP_IMAGE_TOWER = {
  ...SIGLIP_WEIGHTS,
  byteOffset: 1_129_264_008,
  byteCount: 371_536_896,
  sha256: '18961e504f32bb65c0c1bb0ae3d0b23b7b2d587c733644d3df1be655b4a52fb5',
} satisfies ModelFile;
