/** Linked desktops, and the lists through which devices learn of each other. */
import { z } from 'zod/v3';

import { fingerprintSchema, publicIdentitySchema, signatureSchema } from './identity';
import { labelSchema } from './label';
import type { PayloadType } from './payload';

export const MAX_DESKTOP_COUNT = 5;

export interface LinkedDesktop {
  /** The desktop's fingerprint. */
  id: string;
  name: string;
  linkedAt: number;
  /** Contacts learn of the desktop only after it has sent this. */
  ownerSignature?: string;
}

export const unlinkDesktopRequestSchema = z.object({ desktopId: fingerprintSchema }).strict();

/** From a desktop to its phone. See `signDesktopOwner`. */
export const OWNER_SIGNATURE_PAYLOAD: PayloadType<{ ownerSignature: string }> = {
  name: 'owner_signature',
  schema: z.object({ ownerSignature: signatureSchema }),
};

const deviceListSchema = z.object({
  desktops: z
    .array(z.object({ identity: publicIdentitySchema, ownerSignature: signatureSchema }))
    .max(MAX_DESKTOP_COUNT),
});
export type DeviceList = z.infer<typeof deviceListSchema>;

/** From a phone to the phones of its contacts. */
export const DEVICE_LIST_PAYLOAD: PayloadType<DeviceList> = {
  name: 'device_list',
  schema: deviceListSchema,
  isSnapshot: true,
  isAcceptedWhileBlocked: true,
};

const contactListSchema = z.object({
  ownerLabel: labelSchema,
  contacts: z.array(
    z.object({
      id: fingerprintSchema,
      label: labelSchema,
      identity: publicIdentitySchema,
      safetyNumber: z.string(),
      createdAt: z.number(),
      desktops: z.array(publicIdentitySchema).max(MAX_DESKTOP_COUNT),
    }),
  ),
});
export type ContactList = z.infer<typeof contactListSchema>;

/** From a phone to its own desktops. It omits blocked contacts. */
export const CONTACT_LIST_PAYLOAD: PayloadType<ContactList> = {
  name: 'contact_list',
  schema: contactListSchema,
  isSnapshot: true,
};
