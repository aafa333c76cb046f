import { z } from 'zod/v3';

import type { PayloadType } from './payload';

/** The photo travels in one envelope, so later texts wait for it. */
export const MAX_PROFILE_PHOTO_SIZE_BYTES = 24 * 1024;

const profilePhotoSchema = z.object({
  /** `/9j/` is the JPEG signature in base64. */
  base64: z
    .string()
    .max((MAX_PROFILE_PHOTO_SIZE_BYTES / 3) * 4)
    .regex(/^\/9j\/[A-Za-z0-9+/]+=*$/),
});
export type ProfilePhoto = z.infer<typeof profilePhotoSchema>;

/** A null `photo` removes the sender's photo. */
export const PROFILE_PHOTO_PAYLOAD: PayloadType<{ photo: ProfilePhoto | null }> = {
  name: 'profile_photo',
  isSnapshot: true,
  schema: z.object({ photo: profilePhotoSchema.nullable() }),
};

export function getProfilePhotoUri({ base64 }: ProfilePhoto): string {
  return `data:image/jpeg;base64,${base64}`;
}
