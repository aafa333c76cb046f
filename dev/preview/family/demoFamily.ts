/** The people and conversations that the preview starts with. */
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';

import { createLandscapePhoto, createTicketDocument } from './demoFiles';

/** Each is a device name and that person's own display label. */
export const MEMBER_NAMES = ['Anna', 'Mum', 'Dad', 'Lucy', 'Grandpa', 'Rose'] as const;

export type MemberName = (typeof MEMBER_NAMES)[number];

export const CONTACT_PAIRS: [inviter: MemberName, invitee: MemberName][] = [
  ['Anna', 'Mum'],
  ['Anna', 'Dad'],
  ['Anna', 'Lucy'],
  ['Anna', 'Grandpa'],
  ['Anna', 'Rose'],
  ['Mum', 'Dad'],
  ['Mum', 'Lucy'],
  ['Mum', 'Rose'],
];

export const CONTACT_LABELS: [owner: MemberName, contact: MemberName, label: string][] = [
  ['Anna', 'Rose', 'Auntie Rose'],
  ['Mum', 'Dad', 'Peter'],
  ['Dad', 'Mum', 'Helen'],
  ['Rose', 'Mum', 'Helen'],
];

/** Synthesised with espeak-ng. */
const VOICE_NOTE_URL = new URL('./voiceNote.m4a', import.meta.url);

export interface Exchange {
  startTime: Date;
  /** The recipients have not opened these messages yet. */
  isUnread?: boolean;
  /** `body` is a text, the caption of `file`, or the audio of a voice note. */
  messages: [sender: MemberName, recipient: MemberName, body: string | URL, file?: File][];
  /** Follows the messages. */
  missedCall?: [caller: MemberName, callee: MemberName];
}

/** Returns the exchanges from the oldest to the newest, all before `now`. */
export function createHistory(now: Date): Exchange[] {
  const getPastTime = (dayCount: number, hours: number, minutes: number): Date =>
    set(subDays(now, dayCount), { hours, minutes });

  return [
    {
      startTime: getPastTime(9, 11, 5),
      messages: [
        ['Anna', 'Rose', 'The parcel came! The scarf is beautiful, thank you.'],
        ['Rose', 'Anna', 'Wrap up warm, dear'],
      ],
    },
    {
      startTime: getPastTime(4, 15, 20),
      messages: [
        ['Rose', 'Mum', 'Choir has moved to seven o’clock. Shall I pick you up?'],
        ['Mum', 'Rose', 'Yes please'],
      ],
    },
    {
      startTime: getPastTime(2, 17, 42),
      messages: [
        ['Anna', 'Dad', 'How was the doctor?'],
        ['Dad', 'Anna', 'Knee is on the mend'],
      ],
      missedCall: ['Dad', 'Anna'],
    },
    {
      startTime: getPastTime(1, 18, 10),
      messages: [
        ['Anna', 'Mum', 'I’ve booked it. I’m coming home for a whole week!'],
        ['Anna', 'Mum', '', createTicketDocument()],
        ['Mum', 'Anna', 'Oh, that is the best news. I’ll air your room.'],
        ['Mum', 'Lucy', 'Anna is coming home!'],
        ['Lucy', 'Mum', 'I’ll bake a cake'],
        ['Lucy', 'Anna', 'Mum told me! I’ll meet you at the station.'],
        ['Anna', 'Lucy', 'See you there'],
      ],
    },
    {
      startTime: subMinutes(now, 140),
      messages: [
        ['Mum', 'Dad', 'We’re out of milk'],
        ['Dad', 'Mum', 'Getting some now'],
      ],
    },
    {
      startTime: subMinutes(now, 86),
      isUnread: true,
      messages: [
        ['Grandpa', 'Anna', 'Ring when you land'],
        ['Grandpa', 'Anna', VOICE_NOTE_URL],
      ],
    },
    {
      startTime: subMinutes(now, 29),
      messages: [
        ['Mum', 'Anna', 'We walked all the way up to the old mill.', createLandscapePhoto()],
        ['Anna', 'Mum', 'That far? Dad must be feeling better!'],
      ],
    },
    {
      startTime: subMinutes(now, 6),
      isUnread: true,
      messages: [
        ['Mum', 'Anna', 'Much better. He left his stick at home.'],
        ['Mum', 'Anna', 'Lunch on Sunday?'],
      ],
    },
  ];
}
