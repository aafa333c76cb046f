import { addMinutes } from 'date-fns/addMinutes';
import { subDays } from 'date-fns/subDays';

import { createSystemClock } from '@/platform/shared/createSystemClock';
import { withTimeout } from '@/services/scheduling/withTimeout';

import { erasePhone } from '../phone/erasePhone';
import {
  CONTACT_LABELS,
  CONTACT_PAIRS,
  createHistory,
  MEMBER_NAMES,
  type MemberName,
} from './demoFamily';
import { HeadlessPhone } from './HeadlessPhone';
import { writeSeedMarker } from './seedMarker';

const FAMILY_AGE_DAYS = 30;
const MESSAGE_INTERVAL_MINUTES = 3;
const SEED_TIMEOUT_MS = 180_000;

type FamilyPhones = Record<MemberName, HeadlessPhone>;

async function connectFamily(phones: FamilyPhones): Promise<void> {
  for (const phone of Object.values(phones)) await phone.createIdentity();
  for (const [inviter, invitee] of CONTACT_PAIRS) {
    await phones[inviter].inviteContact(phones[invitee]);
  }
  for (const [owner, contact, label] of CONTACT_LABELS) {
    await phones[owner].account.contacts.renameContact(phones[contact].fingerprint, label);
  }
}

async function sendHistory(phones: FamilyPhones, setWallTime: (time: Date) => void): Promise<void> {
  for (const { startTime, isUnread, messages, missedCall } of createHistory(new Date())) {
    for (const [index, [sender, recipient, body, file]] of messages.entries()) {
      setWallTime(addMinutes(startTime, index * MESSAGE_INTERVAL_MINUTES));
      if (body instanceof URL) await phones[sender].deliverVoiceNote(phones[recipient], body);
      else if (file) await phones[sender].deliverFile(phones[recipient], file, body);
      else await phones[sender].deliverText(phones[recipient], body);
      if (!isUnread) await phones[recipient].markConversationRead(phones[sender]);
    }
    if (missedCall) {
      const [caller, callee] = missedCall;
      setWallTime(addMinutes(startTime, messages.length * MESSAGE_INTERVAL_MINUTES));
      await phones[caller].addMissedCall(phones[callee], 'out');
      await phones[callee].addMissedCall(phones[caller], 'in');
    }
  }
}

/**
 * Replaces the family's phones with new ones, which invite and message each other through the real
 * services and the emulators. Their wall clock is set back, so that the history spans several days.
 */
export async function seedDemoFamily(): Promise<void> {
  await Promise.all(MEMBER_NAMES.map(erasePhone));
  let wallTime = subDays(new Date(), FAMILY_AGE_DAYS);
  const clock = {
    ...createSystemClock(),
    getWallTimeMs: () => wallTime.getTime(),
    // A hidden tab runs timers once a second, which would slow every safety number.
    yieldToEventLoop: () => Promise.resolve(),
  };
  const phones = Object.fromEntries(
    MEMBER_NAMES.map((name) => [name, new HeadlessPhone(name, clock)]),
  ) as FamilyPhones;

  try {
    await withTimeout(clock, SEED_TIMEOUT_MS, connectFamily(phones));
    await withTimeout(
      clock,
      SEED_TIMEOUT_MS,
      sendHistory(phones, (time) => (wallTime = time)),
    );
    writeSeedMarker(phones.Anna.fingerprint, phones.Mum.fingerprint);
  } finally {
    await Promise.all(Object.values(phones).map((phone) => phone.services.stop()));
  }
}
