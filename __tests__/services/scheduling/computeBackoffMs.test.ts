import { computeBackoffMs } from '@/services/scheduling/computeBackoffMs';

test('the delay grows exponentially and is capped at 10 minutes', () => {
  expect([1, 2, 3, 4, 5, 1000].map(computeBackoffMs)).toEqual([
    5_000, 20_000, 80_000, 320_000, 600_000, 600_000,
  ]);
});
