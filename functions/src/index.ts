/** The deployed Cloud Functions. Each export's name is the function's name. */
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import { setGlobalOptions } from 'firebase-functions/v2/options';
import { onSchedule } from 'firebase-functions/v2/scheduler';

import * as auth from './auth';
import * as backups from './backups';
import { removeExpiredData } from './cleanup';
import * as contacts from './contacts';
import { createHttpsFunction } from './createHttpsFunction';
import * as desktops from './desktops';
import { enforceEnvelopeLimit, MAX_WAITING_ENVELOPE_COUNT } from './envelopeLimit';
import { createGetIceServers } from './iceServers';
import * as invites from './invites';
import { createRenewQuota } from './quota';

const BYTES_PER_GB = 1024 ** 3;
const HOURLY_SCHEDULE = { schedule: 'every 60 minutes', timeoutSeconds: 540 };

initializeApp();
// maxInstances bounds the operator's bill, since the sign-in functions accept anonymous calls.
setGlobalOptions({ region: defineString('PORCHLIGHT_REGION'), maxInstances: 3 });

export const createAuthChallenge = createHttpsFunction(auth.createAuthChallenge);
export const issueCustomToken = createHttpsFunction(auth.issueCustomToken);

export const createInvite = createHttpsFunction(invites.createInvite);
export const getInvite = createHttpsFunction(invites.getInvite);
export const acceptInvite = createHttpsFunction(invites.acceptInvite);
export const unlinkContact = createHttpsFunction(contacts.unlinkContact);

export const linkDesktop = createHttpsFunction(desktops.linkDesktop);
export const unlinkDesktop = createHttpsFunction(desktops.unlinkDesktop);

export const commitBackup = createHttpsFunction(backups.commitBackup);
export const deleteBackup = createHttpsFunction(backups.deleteBackup);
export const listBackupBlobs = createHttpsFunction(backups.listBackupBlobs);
export const getBackupParameters = createHttpsFunction(backups.getBackupParameters);
export const openBackup = createHttpsFunction(backups.openBackup);

const storageLimitGb = defineInt('PORCHLIGHT_STORAGE_LIMIT_GB');
export const renewQuota = createHttpsFunction(
  createRenewQuota(() => storageLimitGb.value() * BYTES_PER_GB),
);

const turnSecret = defineSecret('PORCHLIGHT_TURN_SECRET');
export const getIceServers = createHttpsFunction(
  createGetIceServers(() => ({
    urls: process.env.PORCHLIGHT_TURN_URLS ?? '',
    secret: turnSecret.value(),
  })),
  { secrets: [turnSecret] },
);

export const cleanUpExpiredData = onSchedule(HOURLY_SCHEDULE, () =>
  removeExpiredData(getFirestore(), Date.now()),
);
export const limitWaitingEnvelopes = onSchedule(HOURLY_SCHEDULE, () =>
  enforceEnvelopeLimit(getFirestore(), MAX_WAITING_ENVELOPE_COUNT),
);
