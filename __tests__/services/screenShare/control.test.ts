import { LINK_LOSS_TIMEOUT_MS } from '@/services/screenShare/ScreenShareService';
import { MAX_INPUT_DELAY_MS } from '@/services/screenShare/SharerSession';
import { REMOTE_INPUT } from '@/services/screenShare/topics';

import { getCall } from '../../support/calls';
import {
  createGrantedShare,
  createRequestedShare,
  getControlStates,
  getShareState,
  TAP,
} from '../../support/screenShare';
import type { TestPhone } from '../../support/TestPhone';

/** Builds a tap from the helper's current state. The returned function sends it later. */
function prepareDelayedTap(helper: TestPhone) {
  const { grantId, layoutRevision } = getShareState(helper).share;
  const sentAtMs = helper.adapters.clock.getMonotonicTimeMs();
  const message = { grantId: grantId ?? '', layoutRevision, sentAtMs, input: TAP };
  return () => helper.account.calls.sendMessage(REMOTE_INPUT, message);
}

describe('consent', () => {
  test('input is applied after Allow', async () => {
    const { helperService, injector, runStep } = await createGrantedShare();

    await runStep(() => helperService.sendInput(TAP));

    expect(injector.appliedInputs).toEqual([TAP]);
  });

  test('the banner above other apps names the helper', async () => {
    const { injector } = await createGrantedShare();

    expect(injector.grant.bannerTexts.message).toBe('Bob is controlling your phone');
  });

  test('Deny reaches both sides', async () => {
    const { sharer, helper, sharerService, runStep } = await createRequestedShare();

    await runStep(() => sharerService.denyControl());

    expect(getControlStates(sharer, helper)).toEqual(['denied', 'denied']);
  });

  test('a second request needs a second Allow', async () => {
    const { sharer, helper, helperService, runStep } = await createGrantedShare();

    helperService.stopControl();
    await runStep(() => helperService.requestControl());

    expect(getControlStates(sharer, helper)).toEqual(['requested', 'requested']);
  });

  test('an Allow that crosses a cancellation leaves no grant', async () => {
    const { sharer, helper, sharerService, helperService, runStep } = await createRequestedShare();

    helperService.stopControl();
    await runStep(() => sharerService.allowControl());

    expect(getControlStates(sharer, helper)).toEqual(['stopped', 'stopped']);
  });

  test('without the accessibility permission the state stays requested', async () => {
    const { sharer, helper, sharerService, injector, runStep } = await createRequestedShare();
    injector.setPermission(false);

    await runStep(() => sharerService.allowControl());

    for (const phone of [sharer, helper]) {
      expect(getShareState(phone).share).toMatchObject({
        controlState: 'requested',
        isAwaitingPermission: true,
      });
    }
  });

  test('enabling the accessibility service asks again and grants nothing', async () => {
    const { sharer, sharerService, injector } = await createRequestedShare();
    injector.setPermission(false);
    sharerService.allowControl();

    injector.setPermission(true);

    expect(getShareState(sharer).share).toMatchObject({
      controlState: 'requested',
      isAwaitingPermission: false,
    });
  });
});

describe('discarded input', () => {
  test('input before Allow is not applied', async () => {
    const { helper, injector, runStep } = await createRequestedShare();

    await runStep(prepareDelayedTap(helper));

    expect(injector.appliedInputs).toEqual([]);
  });

  test('input after Deny is not applied', async () => {
    const { helper, sharerService, injector, runStep } = await createRequestedShare();
    sharerService.denyControl();

    await runStep(prepareDelayedTap(helper));

    expect(injector.appliedInputs).toEqual([]);
  });

  test('input in transit at Stop is not applied', async () => {
    const { sharerService, helperService, injector, runStep } = await createGrantedShare();

    helperService.sendInput(TAP);
    await runStep(() => sharerService.stopControl());

    expect(injector.appliedInputs).toEqual([]);
  });

  test('input from an earlier grant is not applied', async () => {
    const { helper, sharerService, helperService, injector, runStep } = await createGrantedShare();
    const sendTap = prepareDelayedTap(helper);
    await runStep(() => sharerService.stopControl());
    await runStep(() => helperService.requestControl());
    await runStep(() => sharerService.allowControl());

    await runStep(sendTap);

    expect(injector.appliedInputs).toEqual([]);
  });

  test('a tap that the link delayed is stale', async () => {
    const { network, helper, injector, runStep } = await createGrantedShare();
    const sendTap = prepareDelayedTap(helper);
    await network.clock.advanceTime(MAX_INPUT_DELAY_MS + 1);

    await runStep(sendTap);

    expect(injector.appliedInputs).toEqual([]);
    expect(getShareState(helper).inputRefusal).toBe('stale');
  });

  test.each([
    ['a rotation', (sharer) => sharer.adapters.screenCapture.rotateScreen()],
    ['a navigation', (sharer) => sharer.services.remoteInputGate.setRoute('Call')],
  ])('a tap that races %s is stale', async (_, changeLayout) => {
    const { sharer, helper, helperService, injector, runStep } = await createGrantedShare();

    helperService.sendInput(TAP);
    await runStep(() => changeLayout(sharer));

    expect(injector.appliedInputs).toEqual([]);
    expect(getShareState(helper).inputRefusal).toBe('stale');
  });
});

describe('the end of control', () => {
  test.each([
    ['the sharer stops it', ({ sharerService }) => sharerService.stopControl()],
    ['the helper stops it', ({ helperService }) => helperService.stopControl()],
    ['the screen lock or the native banner revokes it', ({ injector }) => injector.revokeGrant()],
    ['the accessibility service stops', ({ injector }) => injector.setPermission(false)],
  ])('control ends on both sides when %s', async (_, endControl) => {
    const context = await createGrantedShare();

    await context.runStep(() => endControl(context));

    expect(getControlStates(context.sharer, context.helper)).toEqual(['stopped', 'stopped']);
    expect(context.injector.grant).toBeNull();
  });

  test.each([
    ['share', ({ sharerService }) => sharerService.stopSharing()],
    ['call', ({ helper }) => helper.account.calls.endCall()],
  ])('the grant ends with the %s', async (_, endShare) => {
    const context = await createGrantedShare();

    await context.runStep(() => endShare(context));

    expect(context.injector.grant).toBeNull();
  });

  test('each side ends control by itself when the link drops', async () => {
    const { network, sharer, helper } = await createGrantedShare();

    helper.client.closeConnections();
    helper.adapters.webRtc.setConditions({ openPaths: [] });
    await network.clock.advanceTime(2000 + LINK_LOSS_TIMEOUT_MS);

    expect(getCall(sharer).state).toBe('reconnecting');
    expect(getControlStates(sharer, helper)).toEqual(['stopped', 'stopped']);
  });
});
