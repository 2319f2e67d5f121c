import { File, Paths } from 'expo-file-system';
import { makePhoto } from '../photos';

/** A back camera that is allowed, with iOS's range of exposure. */
const device = { supportsExposureBias: true, minExposureBias: -8, maxExposureBias: 8 };
const permission = { hasPermission: true, canRequestPermission: false };
let shots = 0;

const output = {
  /** As the native one does, it gives a path without `file://`. */
  async capturePhotoToFile() {
    const file = new File(Paths.cache, `shot-${++shots}.jpg`);
    await file.write(new Uint8Array(await makePhoto({ width: 240, height: 320 })));
    return { filePath: file.uri.replace('file://', '') };
  },
};

/** The library lists its cameras asynchronously. */
export const getDefaultCameraDevice = () => Promise.resolve(device);
export const useCameraPermission = () => permission;
export const usePhotoOutput = () => output;
export const Camera = () => null;
