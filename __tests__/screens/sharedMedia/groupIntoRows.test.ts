import { groupIntoRows } from '@/screens/sharedMedia/groupIntoRows';

function describeRows(monthIndexes: number[]) {
  const items = monthIndexes.map((monthIndex, sequence) => ({
    id: `message-${sequence}`,
    sequence,
    sentAt: new Date(2026, monthIndex, 15).getTime(),
  }));
  return groupIntoRows(items, 3).map((row) => ({
    sequences: row.items.map(({ sequence }) => sequence),
    isFirstOfMonth: row.isFirstOfMonth,
  }));
}

test('a month fills rows newest first, under one heading', () => {
  expect(describeRows([0, 0, 0, 0])).toEqual([
    { sequences: [3, 2, 1], isFirstOfMonth: true },
    { sequences: [0], isFirstOfMonth: false },
  ]);
});

test('each month starts a new row', () => {
  expect(describeRows([0, 12])).toEqual([
    { sequences: [1], isFirstOfMonth: true },
    { sequences: [0], isFirstOfMonth: true },
  ]);
});
