import { createI18n } from '@/locales/createI18n';
import { getOngoingCallTexts } from '@/locales/getOngoingCallTexts';
import { CallNotificationService } from '@/services/callPresence/CallNotificationService';
import { CrashLog } from '@/services/diagnostics/CrashLog';

import { createFakeAdapters } from '../../../dev/fakes/createFakeAdapters';
import { CallServiceStub } from '../../support/CallServiceStub';

let adapters;
let calls;
let crashLog;
let notifier;

beforeEach(() => {
  adapters = createFakeAdapters();
  calls = new CallServiceStub();
  crashLog = new CrashLog(adapters.clock);
  notifier = adapters.ongoingCallNotifier;
  const { t } = createI18n(['en']);
  const getTexts = (call) => getOngoingCallTexts(t, call, 'Mum');
  new CallNotificationService({ ...adapters, calls, crashLog, getTexts }).start();
});

test('placing a call shows the contact, the state and End', () => {
  calls.beginCall({ mode: 'economy' });

  expect(notifier.notification).toMatchObject({
    title: 'Economy call with Mum',
    text: 'Calling…',
    endLabel: 'End',
  });
});

test('an incoming call has no notification until it is answered', () => {
  calls.beginCall({ direction: 'in', state: 'ringing' });
  expect(notifier.notification).toBeNull();

  calls.updateCall({ state: 'connecting' });
  expect(notifier.notification.text).toBe('Connecting…');
});

test.each(['local', 'remote'])(
  'the recording indicator shows while the %s side records',
  (side) => {
    calls.beginCall({ state: 'active' });
    expect(notifier.notification.text).not.toContain('Recording');

    calls.updateCall({ [side]: { ...calls.getCall()[side], isRecording: true } });
    expect(notifier.notification.text).toContain('Recording');
  },
);

test('turning the camera on extends the notification to the camera', () => {
  calls.beginCall({ state: 'active' });
  calls.updateLocalStatus({ isCameraOn: true });

  expect(notifier.notification.isCameraOn).toBe(true);
});

test('a change that the notification does not show causes no update', () => {
  calls.beginCall({ state: 'active' });
  const showNotification = jest.spyOn(notifier, 'showNotification');
  calls.updateCall({ path: 'relayed' });

  expect(showNotification).not.toHaveBeenCalled();
});

test('End ends the call', () => {
  calls.beginCall({ state: 'active' });
  notifier.pressEnd();

  expect(calls.getCall().state).toBe('ended');
});

test('the end of the call removes the notification', () => {
  calls.beginCall({ state: 'active' });
  calls.endCall();

  expect(notifier.notification).toBeNull();
});

test('a request that the system refused is repeated when the app returns to the foreground', async () => {
  adapters.lifecycle.setForeground(false);
  notifier.showError = new Error('start not allowed');
  calls.beginCall({ state: 'active' });
  await adapters.clock.yieldToEventLoop();
  expect(crashLog.exportText()).toContain('callNotification.show');

  notifier.showError = undefined;
  adapters.lifecycle.setForeground(true);
  expect(notifier.notification).not.toBeNull();
});
