/** The deployed Cloud Functions. Each export's name is the function's name. */
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { defineSecret, defineString } from 'firebase-functions/params';
import { setGlobalOptions } from 'firebase-functions/v2/options';
import { onSchedule } from 'firebase-functions/v2/scheduler';

import * as auth from './auth';
import * as backups from './backups';
import { removeExpiredData } from './cleanup';
import * as contacts from './contacts';
import { createHttpsFunction } from './createHttpsFunction';
import * as desktops from './desktops';
import { createGetIceServers } from './iceServers';
import * as invites from './invites';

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
export const getBackupParameters = createHttpsFunction(backups.getBackupParameters);
export const openBackup = createHttpsFunction(backups.openBackup);

const turnSecret = defineSecret('PORCHLIGHT_TURN_SECRET');
export const getIceServers = createHttpsFunction(
  createGetIceServers(() => ({
    urls: process.env.PORCHLIGHT_TURN_URLS ?? '',
    secret: turnSecret.value(),
  })),
  { secrets: [turnSecret] },
);

export const cleanUpExpiredData = onSchedule(
  { schedule: 'every 60 minutes', timeoutSeconds: 540 },
  () => removeExpiredData(getFirestore(), Date.now()),
);
