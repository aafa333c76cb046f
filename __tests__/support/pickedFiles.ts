/** Files for `FakeMediaPicker`. */
import { MAX_ATTACHMENT_SIZE_BYTES } from '@/models/attachment';

import { readSample } from './mediaSamples';

export const PICKED_PHOTO = { kind: 'photo', name: 'Mill.jpg', bytes: readSample('plain.jpg') };
export const PICKED_VIDEO = { kind: 'video', name: 'Walk.mp4', bytes: readSample('location.mp4') };
export const UNSUPPORTED_PHOTO = {
  kind: 'photo',
  name: 'Cat.gif',
  mimeType: 'image/gif',
  bytes: Buffer.from('GIF89a'),
};
export const OVERSIZED_VIDEO = {
  ...PICKED_VIDEO,
  name: 'Wedding.mp4',
  sizeBytes: MAX_ATTACHMENT_SIZE_BYTES + 1,
};
