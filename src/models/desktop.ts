/** Linked desktops, and the lists through which devices learn of each other. */
import { z } from 'zod/v3';

import { fingerprintSchema, publicIdentitySchema } from './identity';
import { labelSchema } from './label';
import type { PayloadType } from './payload';

export const MAX_DESKTOP_COUNT = 5;

export interface LinkedDesktop {
  /** The desktop's fingerprint. */
  id: string;
  name: string;
  linkedAt: number;
}

export const unlinkDesktopRequestSchema = z.object({ desktopId: fingerprintSchema }).strict();

const desktopIdentitiesSchema = z.array(publicIdentitySchema).max(MAX_DESKTOP_COUNT);

const deviceListSchema = z.object({ desktops: desktopIdentitiesSchema });
export type DeviceList = z.infer<typeof deviceListSchema>;

/** From a phone to the phones of its contacts. */
export const DEVICE_LIST_PAYLOAD: PayloadType<DeviceList> = {
  name: 'device_list',
  schema: deviceListSchema,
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
      desktops: desktopIdentitiesSchema,
    }),
  ),
});
export type ContactList = z.infer<typeof contactListSchema>;

/** From a phone to its own desktops. It omits blocked contacts. */
export const CONTACT_LIST_PAYLOAD: PayloadType<ContactList> = {
  name: 'contact_list',
  schema: contactListSchema,
};
