import { isRelayInstalled, MISSING_RELAY_REASON } from '../dev/scripts/relay';
import { connectCall, readCall, waitForCall, waitForCallState } from './support/calls/steps';
import { expect, test } from './support/calls/fixtures';
import { readCounters, waitForIncrease } from './support/calls/media';

test.describe('with coturn', () => {
  test.skip(!isRelayInstalled() && !process.env.CI, MISSING_RELAY_REASON);
  test.beforeAll(() => expect(isRelayInstalled(), MISSING_RELAY_REASON).toBe(true));

  test('a call is relayed when the direct path is blocked', async ({
    connectedPhones: { mum, anna },
    shaper,
  }) => {
    shaper.openPaths = ['relayed'];

    await connectCall(anna, mum, 'voice');

    for (const phone of [mum, anna]) {
      await expect(phone.getText('relayed')).toBeVisible();
      await waitForIncrease(phone.page, 'decodedSampleCount');
    }
  });

  test('a call re-routes through the relay when the direct path is cut', async ({
    connectedPhones: { mum, anna },
    shaper,
  }) => {
    await connectCall(anna, mum, 'voice');
    await waitForIncrease(anna.page, 'decodedSampleCount');
    await waitForCall(anna, { path: 'direct' });
    const { id } = await readCall(anna);
    const { connectionCount } = await readCounters(anna.page);

    shaper.openPaths = ['relayed'];

    for (const phone of [mum, anna]) {
      await waitForCall(phone, { id, state: 'active', path: 'relayed' });
      await waitForIncrease(phone.page, 'decodedSampleCount');
    }
    expect((await readCounters(anna.page)).connectionCount).toBeGreaterThan(connectionCount);
  });
});

test('the same call continues after a change of network with an 8 s outage', async ({
  connectedPhones: { mum, anna },
  shaper,
}) => {
  await connectCall(anna, mum, 'voice');
  await waitForIncrease(mum.page, 'decodedSampleCount');
  const { id } = await readCall(mum);

  shaper.openPaths = [];
  await mum.changeSettings({ connectionType: 'none' });
  await Promise.all([
    waitForCallState(mum, 'reconnecting'),
    waitForCallState(anna, 'reconnecting'),
    // The length of the outage, not a wait for the app.
    mum.page.waitForTimeout(8_000),
  ]);
  shaper.openPaths = ['direct', 'relayed'];
  await mum.changeSettings({ connectionType: 'cellular' });

  for (const phone of [mum, anna]) {
    await waitForIncrease(phone.page, 'decodedSampleCount');
    await waitForCall(phone, { id, state: 'active' });
  }
});
