/** Issues time-limited credentials for the operator's coturn, which runs with `use-auth-secret`. */
import { createHmac } from 'node:crypto';

import { z } from 'zod/v3';

import { encodeHex } from '@/models/encoding';
import type { IceServers } from '@/models/iceServers';

import { requireActiveAccount } from './accounts';
import { type Callable, defineCallable } from './defineCallable';

/** A relayed call cannot refresh its allocation, or be re-routed, with expired credentials. */
const TURN_CREDENTIAL_LIFETIME_SECONDS = 24 * 60 * 60;

export interface TurnSettings {
  /** Comma-separated `turn:` and `turns:` URLs. Empty if there is no relay. */
  urls: string;
  secret: string;
}

/** coturn also answers STUN on each `turn:` address. */
function deriveStunUrls(turnUrls: string[]): string[] {
  const stunUrls = turnUrls
    .filter((url) => url.startsWith('turn:'))
    .map((url) => url.replace(/^turn:([^?]*).*/, 'stun:$1'));
  return [...new Set(stunUrls)];
}

export function createGetIceServers(getSettings: () => TurnSettings): Callable<IceServers> {
  return defineCallable(z.object({}).strict(), async ({ caller, crypto, nowMs, store }) => {
    await store.runTransaction((transaction) => requireActiveAccount(transaction, caller));
    const settings = getSettings();
    const urls = settings.urls.split(/[\s,]+/).filter(Boolean);
    if (urls.length === 0) return { stunServers: [], turnServers: [] };

    // TURN sends the username in clear text, so it holds random bytes and not the fingerprint.
    const expirySeconds = Math.floor(nowMs / 1000) + TURN_CREDENTIAL_LIFETIME_SECONDS;
    const username = `${expirySeconds}:${encodeHex(crypto.generateRandomBytes(8))}`;
    const credential = createHmac('sha1', settings.secret).update(username).digest('base64');
    return {
      stunServers: deriveStunUrls(urls).map((url) => ({ urls: [url] })),
      turnServers: [{ urls, username, credential }],
    };
  });
}
