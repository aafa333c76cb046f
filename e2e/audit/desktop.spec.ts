import { CONNECTION_ERRORS } from '../support/BrowserErrorLog';
import { answerCall, endCall, startCall, turnCameraOn } from '../support/calls/steps';
import { type Desktop, linkDesktop, waitForDeviceList } from '../support/desktop/Desktop';
import { test } from '../support/desktop/fixtures';
import { grantControl, shareScreen } from '../support/screenShare';
import { auditCallScreen } from './support/auditCallScreen';
import { auditScreen } from './support/auditScreen';
import { auditWindow } from './support/auditWindow';
import {
  failStorageWrites,
  REFUSED_TOKEN_LOOKUP,
  refuseSignIn,
  unlinkDesktopByRestore,
} from './support/desktopFaults';
import { suspendMethod } from './support/faults';

async function auditDesktop(desktop: Desktop, stateName: string, expectedText: string | RegExp) {
  await desktop.getText(expectedText).first().waitFor();
  await auditWindow(desktop.page, `Desktop/${stateName}`);
}

function blockCaptureDevices({ page }: Desktop) {
  return page.evaluate(() => {
    navigator.permissions.query = async () => ({ state: 'denied' });
    navigator.mediaDevices.enumerateDevices = async () => [];
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
}

/** The page starts with no decision about notifications, and its request is then refused. */
function refuseNotifications({ page }: Desktop) {
  return page.addInitScript(() => {
    Object.defineProperty(Notification, 'permission', { value: 'default' });
    Notification.requestPermission = async () => 'denied';
  });
}

test('a desktop that cannot start', async ({ openDesktop }) => {
  const desktop = await openDesktop('about:blank');
  const firstTab = await desktop.page.context().newPage();
  await firstTab.goto('/');
  await firstTab.getByText('Link this computer to your phone').waitFor();
  await desktop.page.goto('/');
  await auditDesktop(desktop, 'other-tab', 'Porchlight is open in another window');

  // Each fault is detected before the previous one.
  for (const [stateName, expectedText, injectFault] of [
    [
      'storage-blocked',
      /use its storage/,
      () => (navigator.locks.request = () => Promise.reject()),
    ],
    ['unsupported', /use a current version/, () => delete window.RTCPeerConnection],
    [
      'insecure',
      /secure connection/,
      () => Object.defineProperty(window, 'isSecureContext', { value: false }),
    ],
  ]) {
    await desktop.page.addInitScript(injectFault);
    await desktop.page.reload();
    await auditDesktop(desktop, stateName, expectedText);
  }
});

test('linking and unlinking a desktop', async ({ openDesktop, openPhoneWithIdentity }) => {
  const [desktop, anna] = await Promise.all([
    openDesktop('about:blank'),
    openPhoneWithIdentity('Anna'),
  ]);

  await test.step('create the code', async () => {
    let holdRoute;
    const heldRoute = new Promise((resolve) => (holdRoute = resolve));
    await desktop.page.route('**/createInvite', holdRoute);
    await refuseNotifications(desktop);
    await desktop.page.goto('/');
    await auditDesktop(desktop, 'link-loading', 'Making a code…');
    await (await heldRoute).fulfill({ json: { error: { status: 'UNAVAILABLE' } } });
    await auditDesktop(desktop, 'link-failed', 'The code could not be made');
    await desktop.page.unroute('**/createInvite');
    await desktop.page.reload();
    await auditDesktop(desktop, 'link', /^The code renews itself/);
  });

  await test.step('open it as an invite', async () => {
    await anna.openLink(await desktop.scanCode());
    await anna.getText(/It is not an invite/).waitFor();
    await auditScreen(anna, 'AcceptInvite/desktop-code');
    await anna.getButton('Close').click();
  });

  await test.step('scan it', async () => {
    await anna.getTab('Settings').click();
    await anna.getButton(/^Linked desktops/).click();
    await anna.getHeading('Call from a computer').waitFor();
    await auditScreen(anna, 'LinkedDesktops/empty');
    await anna.getButton('Link a computer').click();
    await anna.getText('Point the camera at the code').waitFor();
    await auditScreen(anna, 'LinkDesktop/scanner');

    const resumeOpening = await suspendMethod(anna, 'account.desktops.openCode');
    await anna.showCodeToCamera('https://example.org');
    await anna.getText('Reading the code…').waitFor();
    await auditScreen(anna, 'LinkDesktop/loading');
    await resumeOpening();
    await anna.getButton('Scan again').waitFor();
    await auditScreen(anna, 'LinkDesktop/wrong-code');

    await anna.showCodeToCamera(await desktop.scanCode());
    await anna.getButton('Scan again').click();
    await anna.getHeading('Link this computer?').waitFor();
    await auditScreen(anna, 'LinkDesktop/confirm');
    await anna.getField('Name of the computer').clear();
    await anna.getButton('Link computer').click();
    await anna.page.getByRole('alert').waitFor();
    await auditScreen(anna, 'LinkDesktop/name-missing');
  });

  await test.step('link', async () => {
    const error = {
      status: 'FAILED_PRECONDITION',
      details: { appErrorCode: 'desktop_limit_reached' },
    };
    await anna.page.route('**/linkDesktop', (route) => route.fulfill({ json: { error } }));
    await anna.getField('Name of the computer').fill('Laptop in the study');
    await anna.getButton('Link computer').click();
    await anna.getText(/^You can link up to/).waitFor();
    await auditScreen(anna, 'LinkDesktop/limit-reached');
    await anna.page.unroute('**/linkDesktop');

    const resumeSending = await suspendMethod(anna, 'account.backend.inbox.sendEnvelope');
    await anna.getButton('Link computer').click();
    await auditDesktop(desktop, 'contacts-loading', /^Keep Porchlight open/);
    await resumeSending();
    await auditDesktop(desktop, 'no-contacts', 'No contacts yet');
  });

  await test.step('unlink', async () => {
    await blockCaptureDevices(desktop);
    await desktop.getButton(/^Turn on notifications/).click();
    await desktop.getButton(/^Settings/).click();
    await desktop.getButton('Choose a microphone').click();
    await auditDesktop(desktop, 'settings-blocked', /allow the microphone/);
    await desktop.getButton('Unlink this computer').click();
    await auditDesktop(desktop, 'unlink', 'Unlink this computer?');

    await anna.getText('Laptop in the study').waitFor();
    await auditScreen(anna, 'LinkedDesktops/list');
    await anna.getButton('Unlink Laptop in the study').click();
    await anna.getButton('Unlink').waitFor();
    await auditScreen(anna, 'LinkedDesktops/unlink');
    await anna.getButton('Unlink').click();
    await auditDesktop(desktop, 'erased', 'This computer was unlinked');
  });
});

test('calls on a desktop', async ({
  browserErrors,
  connectedPhones: { mum, anna },
  openDesktop,
}) => {
  test.slow();
  const desktop = await openDesktop();
  await anna.getButton('Back').click();
  await linkDesktop(anna, desktop);
  await waitForDeviceList(mum, anna);
  await auditDesktop(desktop, 'contacts', 'Choose someone to call');
  await desktop.getButton('Mum').click();
  await auditDesktop(desktop, 'contact', 'For a weak connection');

  await startCall(mum, 'voice');
  await auditDesktop(desktop, 'incoming', 'Answer');
  await answerCall(desktop);
  await auditDesktop(desktop, 'voice', 'Recording');
  await desktop.getButton(/^Settings/).click();
  await auditDesktop(desktop, 'settings', 'Automatic');
  await desktop.getButton('Close').click();

  await shareScreen(desktop, mum);
  await auditDesktop(desktop, 'sharing', /^Mum sees this/);
  await auditCallScreen(mum, 'ScreenShare/not-controllable', /can’t be controlled$/, 'End');
  await desktop.getText('Stop sharing').click();

  await shareScreen(mum, desktop);
  await auditDesktop(desktop, 'pointing', /^Click to point/);
  await grantControl(mum, desktop);
  await auditDesktop(desktop, 'controlling', 'You are controlling Mum’s phone');
  await mum.getText('Stop sharing').click();

  await turnCameraOn(mum);
  await turnCameraOn(desktop);
  await auditDesktop(desktop, 'video', /^Video call, /);
  await endCall(mum);

  await desktop.getButton('Voice call').click();
  await mum.getButton('Decline').click();
  await auditDesktop(desktop, 'unavailable', 'Can’t talk right now');
  await blockCaptureDevices(desktop);
  await desktop.getButton('Call again').click();
  await auditDesktop(desktop, 'microphone-explainer', 'Porchlight needs the microphone');
  await desktop.page.keyboard.press('Escape');
  await desktop.getButton('Close').click();

  browserErrors.allowErrors(...CONNECTION_ERRORS, /ERR_INTERNET_DISCONNECTED/);
  await desktop.page.context().setOffline(true);
  await auditDesktop(desktop, 'offline', 'No connection');
  await desktop.page.context().setOffline(false);

  await failStorageWrites(desktop);
  await anna.page.evaluate(() =>
    window.previewPhone.services.startup.store.getState().account.profile.setLabel('Annie'),
  );
  await auditDesktop(desktop, 'receive-failed', 'Calls can’t ring here');

  browserErrors.allowErrors(REFUSED_TOKEN_LOOKUP);
  await refuseSignIn(desktop);
  await auditDesktop(desktop, 'refused', 'The server refused this computer');
  await desktop.page.unrouteAll();
  await desktop.getButton(/Click to try again/).click();
  await desktop.getText('Linked to Annie’s phone').waitFor();

  await unlinkDesktopByRestore(anna);
  await auditDesktop(desktop, 'erased-by-restore', /^Your identity moved/);
});
