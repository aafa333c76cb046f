import { copyFile, moveFile } from '@dr.pogodin/react-native-fs';
import { type DocumentPickerResponse, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import {
  type Asset,
  type CameraOptions,
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';

import { AppError } from '@/models/AppError';
import {
  MAX_PHOTO_DIMENSION,
  type MediaPicker,
  PHOTO_JPEG_QUALITY,
  type PickedFile,
  type PickerSource,
} from '@/platform/MediaPicker';

import { clearPickerCache } from './clearPickerCache';
import { createPreview } from './createPreview';
import { hasNativeErrorCode } from './nativeErrors';

const MAX_SELECTION_COUNT = 10;

const PHOTO_OPTIONS = {
  maxWidth: MAX_PHOTO_DIMENSION,
  maxHeight: MAX_PHOTO_DIMENSION,
  // A quality below 1 also converts a small HEIC photo to JPEG.
  quality: PHOTO_JPEG_QUALITY,
  assetRepresentationMode: 'compatible',
} as const;

/**
 * Keeps a recording under the attachment limit. Android offers only MMS quality or the camera's
 * best, and 40 s at 20 Mbps is 100 MB.
 */
const VIDEO_CAMERA_OPTIONS: CameraOptions =
  Platform.OS === 'android'
    ? { mediaType: 'video', videoQuality: 'high', durationLimit: 40 }
    : { mediaType: 'video', videoQuality: 'medium', durationLimit: 600 };

function getPath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace('file://', ''));
}

function describeAsset({
  uri = '',
  fileName = '',
  fileSize,
  width = 0,
  height = 0,
  duration,
  type,
}: Asset): PickedFile {
  return {
    name: fileName,
    mimeType: type ?? null,
    sizeBytes: fileSize ?? null,
    async createDraft(basePath) {
      // AVFoundation selects the container format by the extension.
      const path = basePath + (/\.\w+$/.exec(uri)?.[0] ?? '');
      await moveFile(getPath(uri), path);
      // The reported MIME type is unreliable, but only a video has a duration.
      return duration === undefined
        ? { kind: 'photo', path, width, height }
        : { kind: 'video', path, width, height, durationMs: duration * 1000 };
    },
  };
}

function parseResponse({
  assets = [],
  errorCode,
  errorMessage,
}: ImagePickerResponse): PickedFile[] {
  if (!errorCode) return assets.map(describeAsset);
  throw new AppError(
    errorCode === 'camera_unavailable' ? errorCode : 'file_unreadable',
    `the image picker failed with errorCode ${errorCode}`,
    { cause: errorMessage },
  );
}

function describeDocument({ uri, name, size, type }: DocumentPickerResponse): PickedFile {
  return {
    name: name ?? '',
    mimeType: type,
    sizeBytes: size,
    async createDraft(path) {
      // Android returns a content URI of the original, and iOS a file URI of a copy.
      // The library's `keepLocalCopy` is unsuitable: on Android it rejects an empty file.
      await (Platform.OS === 'android' ? copyFile(uri, path) : moveFile(getPath(uri), path));
      return { kind: 'file', path, name: name ?? '', mimeType: type };
    },
  };
}

async function pickDocuments(): Promise<PickedFile[]> {
  try {
    return (await pick({ mode: 'import', allowMultiSelection: true })).map(describeDocument);
  } catch (error) {
    if (hasNativeErrorCode(error, 'OPERATION_CANCELED')) return [];
    throw error;
  }
}

async function pickFiles(source: PickerSource): Promise<PickedFile[]> {
  switch (source) {
    case 'library':
      return parseResponse(
        await launchImageLibrary({
          ...PHOTO_OPTIONS,
          mediaType: 'mixed',
          selectionLimit: MAX_SELECTION_COUNT,
        }),
      );
    case 'singlePhoto':
      return parseResponse(
        await launchImageLibrary({ ...PHOTO_OPTIONS, mediaType: 'photo', selectionLimit: 1 }),
      );
    case 'photoCamera':
      return parseResponse(await launchCamera({ ...PHOTO_OPTIONS, mediaType: 'photo' }));
    case 'videoCamera':
      return parseResponse(await launchCamera(VIDEO_CAMERA_OPTIONS));
    case 'documents':
      return pickDocuments();
  }
}

export function createNativeMediaPicker(): MediaPicker {
  return { pickFiles, createPreview, clearCache: clearPickerCache };
}
