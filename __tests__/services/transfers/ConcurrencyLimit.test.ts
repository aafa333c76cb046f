import { ConcurrencyLimit, MAX_CONCURRENCY } from '@/services/transfers/ConcurrencyLimit';

/** Returns the highest limit during 100 requests whose latency is `getLatencyMs(concurrency)`. */
function simulateLink(limit, getLatencyMs) {
  const values = Array.from({ length: 100 }, () => {
    limit.recordLatency(getLatencyMs(limit.value));
    return limit.value;
  });
  return Math.max(...values);
}

test('rises to the maximum on a link that is limited by its round-trip time', () => {
  expect(simulateLink(new ConcurrencyLimit(), () => 200)).toBe(MAX_CONCURRENCY);
});

test('stays low on a link that is limited by its bandwidth', () => {
  expect(simulateLink(new ConcurrencyLimit(), (concurrency) => 500 * concurrency)).toBe(3);
});

test('falls to one request at once when the link slows to 20 kbps', () => {
  const limit = new ConcurrencyLimit();
  simulateLink(limit, () => 200);
  expect(simulateLink(limit, (concurrency) => 35_000 * concurrency)).toBe(1);
});

test('recovers after the round-trip time rises permanently', () => {
  const limit = new ConcurrencyLimit();
  simulateLink(limit, () => 20);
  simulateLink(limit, () => 400);
  expect(limit.value).toBe(MAX_CONCURRENCY);
});
