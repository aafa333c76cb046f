import { createI18n } from '@/locales/createI18n';
import { describeCallState } from '@/screens/call/views/describeCallState';

const { t } = createI18n(['en']);

test.each([
  ['in', 'connecting', null, 'Connecting…'],
  ['in', 'ended', 'remote_hangup', 'Call ended'],
  ['in', 'missed', 'no_answer', 'Missed call'],
  ['in', 'ended', 'answered_elsewhere', 'Answered on your other device'],
  ['in', 'declined', 'declined_elsewhere', 'Declined on your other device'],
  ['out', 'missed', 'local_hangup', 'Call cancelled'],
  ['out', 'missed', 'remote_hangup', 'No answer'],
  ['out', 'busy', 'busy', 'In another call'],
  ['out', 'failed', 'connection_failed', 'The call could not connect'],
  ['out', 'failed', 'connection_lost', 'The connection was lost'],
  ['out', 'failed', 'media_failed', 'Your microphone did not start. Close other apps that use it.'],
])('direction %s, state %s and endReason %s read "%s"', (direction, state, endReason, expected) => {
  expect(describeCallState(t, { mode: 'voice', direction, state, endReason })).toBe(expected);
});
