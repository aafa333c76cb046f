import { getCall } from '../../support/calls';
import { createShare, createShareableCall, getShareState, TAP } from '../../support/screenShare';

describe('sharing', () => {
  test('both sides see the same share', async () => {
    const { sharer, helper } = await createShare();

    const { share } = getShareState(sharer);
    expect(share).toMatchObject({ sharer: 'me', controlState: 'none', callId: getCall(sharer).id });
    expect(getShareState(helper).share).toEqual({ ...share, sharer: 'them' });
  });

  test('the call continues when the capture is denied', async () => {
    const { sharer, sharerService, runStep } = await createShareableCall();
    sharer.adapters.screenCapture.hasConsent = false;

    await runStep(() => sharerService.startSharing());

    expect(getShareState(sharer)).toMatchObject({ share: null, captureRequest: 'denied' });
    expect(getCall(sharer).state).toBe('active');
  });

  test('a capture that starts after the call has ended is released', async () => {
    const { sharer, sharerService } = await createShareableCall();

    const pendingShare = sharerService.startSharing();
    sharer.account.calls.endCall();
    await pendingShare;

    expect(sharer.adapters.screenCapture.lastTrack.isReleased).toBe(true);
    expect(getShareState(sharer).share).toBeNull();
  });

  test('an economy call captures nothing', async () => {
    const { sharer, sharerService } = await createShareableCall();
    sharer.account.calls.switchMode('economy');

    await sharerService.startSharing();

    expect(sharer.adapters.screenCapture.lastTrack).toBeNull();
  });

  test.each([
    ['the sharer stops', ({ sharerService }) => sharerService.stopSharing()],
    [
      'the system ends the capture',
      ({ sharer }) => sharer.adapters.screenCapture.systemStops.emit(),
    ],
    ['the viewer switches to economy', ({ helper }) => helper.account.calls.switchMode('economy')],
    ['the viewer hangs up', ({ helper }) => helper.account.calls.endCall()],
  ])('the share ends on both sides when %s', async (_, endShare) => {
    const context = await createShare();
    const { sharer, helper } = context;

    await context.runStep(() => endShare(context));

    expect([getShareState(sharer).share, getShareState(helper).share]).toEqual([null, null]);
    expect(sharer.adapters.screenCapture.lastTrack.isReleased).toBe(true);
  });

  test('one share remains when both sides start at once', async () => {
    const { sharer, helper, sharerService, helperService, runStep } = await createShareableCall();

    await runStep(() => Promise.all([sharerService.startSharing(), helperService.startSharing()]));

    const [first, second] = [sharer, helper].map((phone) => getShareState(phone).share);
    expect(first.id).toBe(second.id);
    expect([first.sharer, second.sharer].sort()).toEqual(['me', 'them']);
  });

  test('the Vault locks before the capture starts', async () => {
    const { sharer, sharerService } = await createShareableCall();
    const lockVault = jest.spyOn(sharer.account.vault, 'lockVault');
    const startCapture = jest.spyOn(sharer.adapters.screenCapture, 'startCapture');

    await sharerService.startSharing();

    expect(lockVault.mock.invocationCallOrder[0]).toBeLessThan(
      startCapture.mock.invocationCallOrder[0],
    );
  });
});

describe('pointing', () => {
  test('the marker shows for 3 seconds', async () => {
    const { network, sharer, helperService, runStep } = await createShare();

    await runStep(() => helperService.sendPointer(TAP.point));

    await network.clock.advanceTime(2999);
    expect(getShareState(sharer).pointer).toEqual(TAP.point);
    await network.clock.advanceTime(1);
    expect(getShareState(sharer).pointer).toBeNull();
  });

  test('the marker is drawn above other apps when the phone permits it', async () => {
    const { sharer, helperService, runStep } = await createShare();
    sharer.adapters.pointerOverlay.isPermitted = true;

    await runStep(() => helperService.sendPointer(TAP.point));

    expect(sharer.adapters.pointerOverlay.pointer).toEqual({ point: TAP.point, durationMs: 3000 });
    expect(getShareState(sharer).pointer).toBeNull();
  });

  test('a marker from before a rotation is discarded', async () => {
    const { sharer, helperService, runStep } = await createShare();

    helperService.sendPointer(TAP.point);
    await runStep(() => sharer.adapters.screenCapture.rotateScreen());

    expect(getShareState(sharer).pointer).toBeNull();
  });
});
