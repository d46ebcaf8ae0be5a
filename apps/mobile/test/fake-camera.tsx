import { File, Paths } from 'expo-file-system';
import { createPermissionHook } from 'expo-modules-core';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

let fileCount = 0;

/** Writes an image file to the cache directory. In place of pixels, it holds `description` as JSON. */
export function createImageFile(description = { width: 4032, height: 3024 }) {
  const file = new File(Paths.cache, `image-${++fileCount}.jpg`);
  file.write(JSON.stringify(description));
  return file.uri;
}

export const getCameraPermission = jest.fn(async () => ({ granted: true }));

/** Stands in for expo-camera. */
export const fakeCamera = {
  useCameraPermissions: createPermissionHook({
    getMethod: getCameraPermission,
    requestMethod: getCameraPermission,
  }),
  CameraView({ ref, onCameraReady, enableTorch }) {
    useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: createImageFile() }) }));
    const reportReady = useEffectEvent(onCameraReady);
    useEffect(() => reportReady(), []);
    return <View testID="camera-preview" enableTorch={enableTorch} />;
  },
};

/** Stands in for react-native-image-picker. */
export const fakeImagePicker = {
  launchImageLibrary: jest.fn(async () => ({ assets: [{ uri: createImageFile() }] })),
};

function createImageRef({ width, height }) {
  if (!width) throw new Error('Could not decode the image');
  return {
    width,
    height,
    release() {},
    async saveAsync({ format, compress }) {
      const description = { width, height, format, compress };
      return { uri: createImageFile(description), base64: btoa(JSON.stringify(description)) };
    },
  };
}

/** Stands in for expo-image-manipulator. */
export const fakeImageManipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(source) {
      let targetSize;
      const context = {
        resize(size) {
          targetSize = size;
          return context;
        },
        release() {},
        renderAsync: async () =>
          createImageRef(
            targetSize ?? (typeof source === 'string' ? JSON.parse(await new File(source).text()) : source),
          ),
      };
      return context;
    },
  },
};
