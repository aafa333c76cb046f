import { EconomyController } from '@/services/calls/quality/EconomyController';

const SAMPLE_INTERVAL_MS = 2500;
const PACKET_OVERHEAD_BYTES = 55;
const CONTROL_TRAFFIC_KBPS = 1;

function computeWireKbps({ bitrate, packetTimeMs, hasRedundancy }) {
  const payloadKbps = (bitrate / 1000) * (hasRedundancy ? 2 : 1);
  return payloadKbps + (PACKET_OVERHEAD_BYTES * 8) / packetTimeMs + CONTROL_TRAFFIC_KBPS;
}

/** A controller on a symmetric link that has a queue of 500 ms in each direction. */
function createSimulation() {
  const controller = new EconomyController(0);
  let nowMs = 0;
  let queueMs = 0;
  return function runSimulation(linkKbps, durationSeconds) {
    return Array.from({ length: (durationSeconds * 1000) / SAMPLE_INTERVAL_MS }, () => {
      const growthMs = (computeWireKbps(controller.profile) / linkKbps - 1) * SAMPLE_INTERVAL_MS;
      queueMs = Math.min(500, Math.max(0, queueMs + growthMs));
      nowMs += SAMPLE_INTERVAL_MS;
      controller.addDelaySample(2 * queueMs, nowMs);
      return { ...controller.profile, queueDelayMs: 2 * queueMs };
    });
  };
}

test('reaches 10 kbps with redundancy on a 32 kbps link', () => {
  expect(createSimulation()(32, 30).at(-1)).toMatchObject({ bitrate: 10_000, hasRedundancy: true });
});

test.each([32, 24, 20])('never drops redundancy on a %i kbps link', (linkKbps) => {
  const samples = createSimulation()(linkKbps, 600);

  expect(samples.filter(({ hasRedundancy }) => !hasRedundancy)).toEqual([]);
});

test.each([32, 24, 20, 16, 12])(
  'keeps the mean delay under 200 ms on a %i kbps link',
  (linkKbps) => {
    const samples = createSimulation()(linkKbps, 600);
    const totalDelayMs = samples.reduce((sum, { queueDelayMs }) => sum + queueDelayMs, 0);

    expect(totalDelayMs / samples.length).toBeLessThan(200);
  },
);

test('follows a link down to 12 kbps and up again', () => {
  const runSimulation = createSimulation();
  runSimulation(32, 60);

  expect(runSimulation(12, 15).at(-1)).toMatchObject({ bitrate: 6000, hasRedundancy: false });
  expect(runSimulation(32, 90).at(-1)).toMatchObject({ bitrate: 10_000, hasRedundancy: true });
});

test('keeps redundancy through isolated spikes of delay', () => {
  const controller = new EconomyController(0);
  for (let index = 1; index <= 99; index += 1) {
    controller.addDelaySample(index % 3 === 0 ? 800 : 0, index * SAMPLE_INTERVAL_MS);
    expect(controller.profile.hasRedundancy).toBe(true);
  }
});

test('empties the queue within two samples after a failed probe on a 20 kbps link', () => {
  const samples = createSimulation()(20, 40);
  const congestedIndex = samples.findIndex(({ queueDelayMs }) => queueDelayMs > 150);

  expect(samples[congestedIndex + 2].queueDelayMs).toBe(0);
});
