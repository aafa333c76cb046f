import { connectCall, muteMicrophone, turnCameraOn } from '../support/calls/steps';
import { test } from '../support/fixtures';
import { grantControl, tapPicture, waitForSharedPicture } from '../support/screenShare';
import { auditCallScreen } from './support/auditCallScreen';
import { auditScreen } from './support/auditScreen';
import { changeContact, LONG_LABEL, suspendDisplayTimers, withCallChanges } from './support/calls';

/** A preview phone cannot draw above other apps, so it has no `PointerOverlay` of its own. */
function setPointerPermission({ page }, isGranted: boolean) {
  return page.evaluate((isGranted) => {
    window.previewPhone.services.adapters.pointerOverlay = { hasPermission: () => isGranted };
  }, isGranted);
}

test('sharing a screen, pointing and control', async ({ connectedPhones: { mum, anna } }) => {
  test.slow();
  await connectCall(anna, mum, 'economy');

  await test.step('start sharing', async () => {
    await mum.changeSettings({ allowsScreenCapture: false });
    await mum.getButton('Share screen').click();
    await mum.getHeading('Switch to a voice call?').waitFor();
    await auditScreen(mum, 'ScreenShare/economy');
    await mum.getButton('Switch and share').click();
    await auditCallScreen(mum, 'ScreenShare/capture-denied', 'Screen sharing needs permission');

    await mum.changeSettings({ allowsScreenCapture: true });
    await setPointerPermission(mum, false);
    await mum.getButton('Share screen').click();
    await waitForSharedPicture(anna);
    await auditCallScreen(mum, 'ScreenShare/sharing', 'Set up', 'End');
  });

  await test.step('point', async () => {
    await mum.getButton('Back').click();
    await auditCallScreen(mum, 'ScreenShare/bar', 'Screen shared');
    await suspendDisplayTimers(anna);
    await tapPicture(anna, { x: 0.5, y: 0.4 });
    await anna.page.getByTestId('pointer-marker').waitFor();
    await auditCallScreen(anna, 'ScreenShare/pointing', 'Request control', 'End');
    await withCallChanges(anna, { suggestion: 'economy' }, () =>
      auditCallScreen(anna, 'ScreenShare/weak-link', 'Switch to economy', 'End'),
    );
  });

  await test.step('request control', async () => {
    await anna.getButton('Request control').click();
    await auditCallScreen(mum, 'ScreenShare/request-new-contact', /^Scammers/, 'Allow', 'Deny');
    await auditCallScreen(anna, 'ScreenShare/requested', 'Cancel request', 'End');
    await mum.getButton('Deny').click();
    await auditCallScreen(anna, 'ScreenShare/denied', /^Mum did not allow control/, 'End');

    await changeContact(mum, { label: LONG_LABEL });
    await anna.getButton('Request control').click();
    await auditCallScreen(mum, 'ScreenShare/request-repeated', /^Scammers/, 'Allow', 'Deny');
    await mum.getButton('Deny').click();

    await changeContact(mum, { label: 'Anna', createdAt: 0 });
    await anna.getButton('Request control').click();
    await auditCallScreen(mum, 'ScreenShare/request', /^Allow only if/, 'Allow', 'Deny');
  });

  await test.step('turn on remote help', async () => {
    await mum.changeSettings({ hasAccessibilityPermission: false });
    await mum.getButton('Allow').click();
    await anna.getText('Read these steps to Mum.').waitFor();
    await auditCallScreen(mum, 'ScreenShare/setup', 'Open Accessibility', 'Deny');
    await auditScreen(anna, 'ScreenShare/setup-helper');
    await anna.getButton('Close').click();
    await auditCallScreen(anna, 'ScreenShare/setup-pending', 'Steps', 'End');
    await mum.getButton('Deny').click();
    await mum.changeSettings({ hasAccessibilityPermission: true });
    await setPointerPermission(mum, true);
  });

  await test.step('control', async () => {
    await grantControl(mum, anna);
    await auditCallScreen(mum, 'ScreenShare/controlled', 'Stop');
    await auditCallScreen(anna, 'ScreenShare/controlling', 'Stop', 'Home');
    await anna.getButton('Type').click();
    await auditCallScreen(anna, 'ScreenShare/typing', 'Stop', 'Done');
    await anna.getField('Type on Mum’s phone').fill('Hello');
    await anna.getText('Tap a text box on Mum’s screen first.').waitFor();
    await auditCallScreen(anna, 'ScreenShare/input-refused', 'Stop');
    await anna.getButton('Done').click();
    await anna.getButton('Call').click();
    await auditCallScreen(anna, 'ScreenShare/controlling-call', 'Stop', 'View screen', 'End');
  });

  await test.step("confirm the helper's use of the camera and the microphone", async () => {
    await mum.getButton(/^Return to call/).click();
    await muteMicrophone(mum);
    await auditCallScreen(mum, 'ScreenShare/controlled-call', 'Stop', 'End');
    await mum.page.getByRole('switch', { name: 'Mute' }).click();
    await mum.getHeading('Let Anna hear you?').waitFor();
    await auditScreen(mum, 'ScreenShare/confirm-unmute');
    await mum.getButton('Cancel').click();
    await turnCameraOn(mum);
    await mum.getHeading('Let Anna see you?').waitFor();
    await auditScreen(mum, 'ScreenShare/confirm-camera');
    await mum.getButton('Turn on camera').click();
    await auditCallScreen(mum, 'ScreenShare/controlled-video', /^Recording stopped/, 'Stop', 'End');
    await mum.getButton('Switch camera').click();
    await mum.getHeading('Show Anna your other camera?').waitFor();
    await auditScreen(mum, 'ScreenShare/confirm-camera-switch');
    await mum.getButton('Cancel').click();
  });

  await mum.getButton('Stop').click();
  await anna.getButton('View screen').click();
  await auditCallScreen(anna, 'ScreenShare/stopped', /^Control has stopped/, 'End');

  await test.step('open a screen with a secret', async () => {
    await mum.getButton('Back').click();
    await mum.getField('Message').waitFor();
    await mum.getButton('Back').click();
    await mum.getButton('Invite').click();
    await mum.getText('Hidden while you share your screen').waitFor();
    await auditScreen(mum, 'Invite/hidden-while-sharing');
  });
});
