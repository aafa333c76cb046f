import {
  answerCall,
  endCall,
  muteMicrophone,
  startCall,
  turnCameraOn,
} from '../support/calls/steps';
import { test } from '../support/fixtures';
import { auditCallScreen } from './support/auditCallScreen';
import { auditScreen } from './support/auditScreen';
import { changeContact, LONG_LABEL, suspendDisplayTimers, withCallChanges } from './support/calls';
import { failMethod, suspendMethod } from './support/faults';

/** These need a timeout, a third phone or a second device. */
const SIMULATED_OUTCOMES = {
  'No answer': { direction: 'out', state: 'missed', endReason: 'no_answer' },
  'In another call': { direction: 'out', state: 'busy', endReason: 'busy' },
  'The connection was lost': { state: 'failed', endReason: 'connection_lost', durationMs: 754_000 },
  'Answered on your other device': { state: 'ended', endReason: 'answered_elsewhere' },
  'Declined on your other device': { state: 'declined', endReason: 'declined_elsewhere' },
};

test.beforeEach(async ({ connectedPhones: { mum, anna } }) => {
  await Promise.all([mum, anna].map(suspendDisplayTimers));
});

test('a call from its first ring to its end', async ({ connectedPhones: { mum, anna } }) => {
  const resumeCall = await suspendMethod(anna, 'adapters.webRtc.openMicrophone');
  await startCall(anna, 'voice');
  await auditCallScreen(anna, 'Call/calling', 'Calling…', 'End');
  await resumeCall();
  await Promise.all([
    auditCallScreen(anna, 'Call/ringing', 'Ringing…', 'End'),
    auditCallScreen(mum, 'Call/incoming', 'This call will be recorded', 'Answer', 'Decline'),
  ]);

  await answerCall(mum);
  await Promise.all([
    auditCallScreen(mum, 'Call/voice', 'Recording', 'direct', 'End'),
    withCallChanges(anna, { state: 'connecting', connectedAt: null }, () =>
      auditCallScreen(anna, 'Call/connecting', 'Connecting…', 'End'),
    ),
  ]);
  await Promise.all([
    withCallChanges(mum, { state: 'reconnecting' }, () =>
      auditCallScreen(mum, 'Call/reconnecting', 'Reconnecting…', /^Stay on the line/, 'End'),
    ),
    withCallChanges(anna, { path: 'relayed', suggestion: 'economy' }, () =>
      auditCallScreen(anna, 'Call/weak-link', /^Voice call, /, 'Switch to economy', 'End'),
    ),
  ]);

  await Promise.all([mum, anna].map(muteMicrophone));
  await Promise.all([
    auditCallScreen(mum, 'Call/muted', 'You are muted', 'Anna is muted'),
    withCallChanges(anna, { mode: 'economy', suggestion: 'push_to_talk' }, () =>
      auditCallScreen(anna, 'Call/very-weak-link', /^Economy call, /, 'End call and use Talk'),
    ),
  ]);

  await mum.changeSettings({ freeSpaceBytes: 100 * 1024 ** 2 });
  await anna.getButton('Back').click();
  await Promise.all([
    auditCallScreen(mum, 'Call/low-space', /^This phone is almost full/, 'OK', 'End'),
    auditCallScreen(anna, 'Call/bar', /^Return to call/),
  ]);

  await anna.getButton(/^Return to call/).click();
  await mum.getButton('OK').click();
  await turnCameraOn(anna);
  await auditCallScreen(anna, 'Call/camera-stops-recording', /^Recording stopped/, 'End');

  await anna.getButton('Back').click();
  await endCall(mum);
  await Promise.all([
    auditCallScreen(mum, 'Call/ended', 'Call ended', 'Close'),
    auditCallScreen(anna, 'Call/bar-ended', 'Call ended'),
  ]);
});

test('a video call, then a call on a locked phone', async ({ connectedPhones: { mum, anna } }) => {
  const resumeCamera = await suspendMethod(anna, 'adapters.webRtc.openCamera');
  await startCall(anna, 'video');
  await auditCallScreen(anna, 'Call/video-camera-opening', 'Ringing…', 'End');
  await resumeCamera();
  await anna.page.getByRole('img', { name: 'Your camera' }).waitFor();
  await Promise.all([
    auditCallScreen(anna, 'Call/video-ringing', 'Ringing…', 'End'),
    auditCallScreen(mum, 'Call/video-incoming', 'Answer', 'Answer without camera'),
  ]);
  for (const permission of ['camera', 'microphone']) {
    await mum.changeSettings({ [`${permission}Permission`]: 'blocked' });
    await answerCall(mum);
    await mum.getHeading(`Porchlight needs the ${permission}`).waitFor();
    await auditScreen(mum, `Call/${permission}-explainer`);
    await mum.getButton('Not now').click();
    await mum.changeSettings({ [`${permission}Permission`]: 'granted' });
  }

  await answerCall(mum);
  await mum.page.getByRole('img', { name: 'Your camera' }).waitFor();
  await auditCallScreen(mum, 'Call/video', /^Video call, /, 'End');
  await changeContact(mum, { label: LONG_LABEL });
  await Promise.all([mum, anna].map(muteMicrophone));
  await Promise.all([
    auditCallScreen(mum, 'Call/video-muted', 'You are muted', 'End'),
    withCallChanges(anna, { suggestion: 'economy' }, () =>
      auditCallScreen(anna, 'Call/video-weak-link', 'Switch to economy', 'End'),
    ),
  ]);
  await endCall(anna);
  await Promise.all([mum, anna].map((phone) => phone.getButton('Close').click()));

  const callWindow = mum.page.getByRole('region', { name: 'Call window' });
  const getButton = (name) => callWindow.getByRole('button', { name, exact: true });
  await changeContact(mum, { label: 'Anna' });
  await mum.changeSettings({ isLocked: true });
  await failMethod(anna, 'adapters.callRecorder.startRecording');
  await startCall(anna, 'economy');
  await auditScreen(mum, 'Call/locked-incoming', { pinnedElements: [getButton('Answer')] });

  await getButton('Answer').click();
  await Promise.all([
    auditScreen(mum, 'Call/locked-economy', { pinnedElements: [getButton('End')] }),
    auditCallScreen(anna, 'Call/recording-failed', /^This phone could not record/, 'End'),
  ]);
});

test('calls that do not connect', async ({ connectedPhones: { mum, anna } }) => {
  await changeContact(mum, { label: LONG_LABEL });
  await startCall(anna, 'economy');
  await auditCallScreen(mum, 'Call/economy-incoming', 'This call will be recorded', 'Answer');
  await mum.getButton('Decline').click();
  await Promise.all([
    auditCallScreen(mum, 'Call/declined', 'Close'),
    auditCallScreen(anna, 'Call/unavailable', 'Can’t talk right now', 'Call again'),
  ]);
  for (const [text, changes] of Object.entries(SIMULATED_OUTCOMES)) {
    await withCallChanges(anna, changes, () =>
      auditCallScreen(anna, `Call/${changes.endReason}`, text, 'Close'),
    );
  }

  await anna.getButton('Call again').click();
  await mum.getButton('Answer').waitFor();
  await endCall(anna);
  await Promise.all([
    auditCallScreen(anna, 'Call/cancelled', 'Call cancelled', 'Close'),
    auditCallScreen(mum, 'Call/missed', 'Missed call', 'Call back'),
  ]);

  await failMethod(anna, 'adapters.webRtc.openMicrophone');
  await mum.getButton('Call back').click();
  await answerCall(anna);
  await Promise.all([
    auditCallScreen(anna, 'Call/microphone-failed', /^Your microphone did not start/, 'Close'),
    auditCallScreen(mum, 'Call/failed', 'The call could not connect', 'Use Talk instead'),
  ]);
  await mum.changeSettings({ connectionType: 'none' });
  await auditCallScreen(mum, 'Call/failed-offline', 'No connection', 'Close');
});
