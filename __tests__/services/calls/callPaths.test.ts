import { createCallPair, getCall, getNewestConnection, readCallHistory } from '../../support/calls';
import { corruptRecord } from '../../support/corruptRecords';
import { DAY_MS } from '../../support/TestNetwork';

let network, alice, bob;

beforeEach(async () => {
  ({ network, alice, bob } = await createCallPair());
});

function setOpenPaths(phone, openPaths) {
  phone.adapters.webRtc.setConditions({ openPaths });
}

test('a call with a direct path never contacts the relay', async () => {
  await network.connectCall(alice, bob);
  await network.clock.advanceTime(30_000);

  expect(getCall(alice).path).toBe('direct');
  expect(alice.adapters.webRtc.connections.map(({ hasRelay }) => hasRelay)).toEqual([false]);
});

test('the relay is used after 4 s without a direct path', async () => {
  setOpenPaths(bob, ['relayed']);
  await network.startCall(alice, bob);
  await network.answerCall(bob);

  await network.clock.advanceTime(3999);
  expect(getCall(alice).state).toBe('connecting');

  await network.clock.advanceTime(1);
  expect(getCall(alice)).toMatchObject({ state: 'active', path: 'relayed' });
  expect(getCall(bob)).toMatchObject({ state: 'active', path: 'relayed' });
});

test('slow signalling does not count against the direct path', async () => {
  const { calls } = alice.account.backend;
  const { sendSignal } = calls;
  calls.sendSignal = async (...args) => {
    await new Promise((resolve) => network.clock.startTimer(5000, resolve));
    return sendSignal(...args);
  };

  await network.startCall(alice, bob);
  await network.clock.advanceTime(15_000);

  expect(alice.adapters.webRtc.connections.map(({ hasRelay }) => hasRelay)).toEqual([false]);
});

test('the relay is connected while the phone rings, so Answer does not wait', async () => {
  setOpenPaths(bob, ['relayed']);
  await network.startCall(alice, bob);
  await network.clock.advanceTime(5000);

  await network.answerCall(bob);

  expect(getCall(alice).state).toBe('active');
  expect(getNewestConnection(alice).isSending('microphone')).toBe(true);
  expect(getNewestConnection(bob).isSending('microphone')).toBe(true);
});

test('a call re-routes through the relay when the direct path is cut', async () => {
  await network.connectCall(alice, bob, 'video');

  setOpenPaths(bob, ['relayed']);
  await network.clock.advanceTime(2000);

  for (const phone of [alice, bob]) {
    expect(getCall(phone)).toMatchObject({ state: 'active', path: 'relayed' });
    expect(getNewestConnection(phone).isSending('camera')).toBe(true);
    expect(phone.adapters.webRtc.connections.map(({ isClosed }) => isClosed)).toEqual([
      true,
      false,
    ]);
  }
});

test.each(['caller', 'callee'])(
  'the same call continues after the %s changes network with an 8 s outage',
  async (role) => {
    await network.connectCall(alice, bob);
    const phone = role === 'caller' ? alice : bob;
    const { id, connectedAt } = getCall(phone);

    phone.setOffline(true);
    setOpenPaths(phone, []);
    await network.clock.advanceTime(8000);
    expect([getCall(alice).state, getCall(bob).state]).toEqual(['reconnecting', 'reconnecting']);

    setOpenPaths(phone, ['relayed']);
    phone.setOffline(false);
    await network.clock.advanceTime(1000);

    expect([getCall(alice).state, getCall(bob).state]).toEqual(['active', 'active']);
    expect(getCall(phone)).toMatchObject({ id, connectedAt });
  },
);

test('an answered call fails if no path exists', async () => {
  setOpenPaths(bob, []);
  await network.connectCall(alice, bob);
  await network.clock.advanceTime(30_000);

  expect(getCall(alice)).toMatchObject({ state: 'failed', endReason: 'connection_failed' });
  expect(getCall(bob)).toMatchObject({ state: 'failed', endReason: 'connection_failed' });
});

test('at most two unfinished connections are open at once', async () => {
  setOpenPaths(bob, []);
  await network.startCall(alice, bob);
  await network.clock.advanceTime(50_000);

  const { connections } = bob.adapters.webRtc;
  expect(connections.length).toBeGreaterThan(2);
  expect(connections.filter(({ isClosed }) => !isClosed)).toHaveLength(2);
});

test('a direct call connects although getIceServers fails', async () => {
  for (const { client } of [alice, bob]) client.failCalls('getIceServers', 'server_unreachable');

  await network.connectCall(alice, bob);

  expect(getCall(alice)).toMatchObject({ state: 'active', path: 'direct' });
});

test('a failed getIceServers is repeated when the relay is needed', async () => {
  for (const { client } of [alice, bob]) client.failCalls('getIceServers', 'server_unreachable', 1);
  setOpenPaths(bob, ['relayed']);

  await network.connectCall(alice, bob);
  await network.clock.advanceTime(4000);

  expect(getCall(alice)).toMatchObject({ state: 'active', path: 'relayed' });
});

describe('with a slow getIceServers', () => {
  function delayIceServers(delayMs) {
    for (const phone of [alice, bob]) {
      const gateway = phone.account.backend.calls;
      const { getIceServers } = gateway;
      gateway.getIceServers = () =>
        new Promise((resolve) => network.clock.startTimer(delayMs, resolve)).then(getIceServers);
    }
  }

  test('the phone rings before the response arrives', async () => {
    delayIceServers(20_000);

    await network.startCall(alice, bob);
    await network.clock.advanceTime(1000);

    expect(getCall(bob)).toMatchObject({ state: 'ringing' });
  });

  test('the relay is used as soon as the response arrives', async () => {
    delayIceServers(20_000);
    setOpenPaths(bob, ['relayed']);
    await network.startCall(alice, bob);
    await network.clock.advanceTime(15_000);
    await network.answerCall(bob);

    await network.clock.advanceTime(5000);

    expect(getCall(alice)).toMatchObject({ state: 'active', path: 'relayed' });
  });

  test('the first connection after a launch has the STUN addresses of an earlier call', async () => {
    await network.connectCall(alice, bob);
    await network.endCall(alice);
    await alice.restartApp();
    delayIceServers(20_000);

    await network.connectCall(alice, bob);

    expect(getNewestConnection(alice).iceServers).toEqual([{ urls: ['stun:relay.invalid'] }]);
  });

  test('a call connects although the stored STUN addresses are corrupt', async () => {
    corruptRecord(alice, { name: 'stunServers' });
    await alice.restartApp();
    delayIceServers(20_000);

    await network.startCall(alice, bob);
    await network.clock.advanceTime(1000);
    await network.answerCall(bob);
    await network.clock.advanceTime(1000);

    expect(getCall(alice)).toMatchObject({ state: 'active', path: 'direct' });
  });

  test('the credentials of an earlier call are used without waiting', async () => {
    await network.connectCall(alice, bob);
    await network.endCall(alice);
    delayIceServers(20_000);
    setOpenPaths(bob, ['relayed']);

    await network.connectCall(alice, bob);
    await network.clock.advanceTime(3000);

    expect(getCall(alice)).toMatchObject({ state: 'active', path: 'relayed' });
  });

  test.each([0, -2])(
    'expired credentials are not used after the clock moves by %i days',
    async (dayCount) => {
      await network.connectCall(alice, bob);
      await network.endCall(alice);
      await network.clock.advanceTime(DAY_MS);
      alice.adapters.clock.shiftWallTime(dayCount * DAY_MS);
      delayIceServers(20_000);
      setOpenPaths(bob, ['relayed']);

      await network.startCall(alice, bob);
      await network.clock.advanceTime(15_000);

      expect(getNewestConnection(alice).hasRelay).toBe(false);
    },
  );
});

describe('when the callee answers no offer', () => {
  function failOffers() {
    jest.spyOn(bob.adapters.webRtc, 'createPeerConnection').mockImplementation(() => {
      throw new Error('createPeerConnection failed');
    });
  }

  test('an answered call fails within 30 s', async () => {
    failOffers();
    await network.connectCall(alice, bob);

    await network.clock.advanceTime(29_000);

    expect([getCall(alice).state, getCall(bob).state]).toEqual(['failed', 'failed']);
  });

  test('a call that loses its path fails within 30 s', async () => {
    await network.connectCall(alice, bob);
    failOffers();

    setOpenPaths(bob, ['relayed']);
    await network.clock.advanceTime(30_000);

    expect([getCall(alice).state, getCall(bob).state]).toEqual(['failed', 'failed']);
  });
});

describe('when one app is killed during a call', () => {
  beforeEach(async () => {
    await network.connectCall(alice, bob);
    await network.killApp(alice);
  });

  test('the other side ends within 30 s', async () => {
    await network.clock.advanceTime(30_000);

    expect(getCall(bob)).toMatchObject({ state: 'failed', endReason: 'connection_lost' });
    expect(bob.adapters.webRtc.listOpenDevices()).toEqual([]);
  });

  test('its conversation still has the call', async () => {
    await alice.launchApp();

    expect(await readCallHistory(alice, bob)).toMatchObject([{ kind: 'call', state: 'ended' }]);
  });

  test('it can call again before the other side has timed out', async () => {
    await alice.launchApp();
    await network.clock.advanceTime(5000);

    await network.startCall(alice, bob);

    expect(getCall(bob)).toMatchObject({ id: getCall(alice).id, state: 'ringing' });
  });
});
