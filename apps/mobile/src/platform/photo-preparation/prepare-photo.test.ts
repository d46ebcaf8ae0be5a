import { Paths } from 'expo-file-system';
import { createImageFile } from '../../../test/fake-camera';
import { preparePhoto } from './prepare-photo';

test.each([
  [4032, 3024, 1568, 1176],
  [3024, 4032, 1176, 1568],
  [640, 480, 640, 480],
  [10_000, 2, 1568, 1],
])(
  'a photo of %i × %i px becomes a JPEG of %i × %i px',
  async (width, height, expectedWidth, expectedHeight) => {
    const { image, thumbnail } = await preparePhoto(createImageFile({ width, height }));

    expect(JSON.parse(atob(image.base64))).toEqual({
      width: expectedWidth,
      height: expectedHeight,
      format: 'jpeg',
      compress: 0.8,
    });
    const thumbnailSize = JSON.parse(Buffer.from(thumbnail.bytes).toString());
    expect(Math.max(thumbnailSize.width, thumbnailSize.height)).toBe(320);
    expect(Paths.cache.list()).toEqual([]);
  },
);
