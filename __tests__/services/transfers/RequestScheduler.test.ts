import { setImmediate } from 'node:timers/promises';

import { RequestScheduler } from '@/services/transfers/RequestScheduler';

let scheduler;
/** The function that completes each started request, by priority. */
let startedRequests;

beforeEach(() => {
  scheduler = new RequestScheduler();
  startedRequests = new Map();
});

async function submitRequests(...priorities) {
  for (const priority of priorities) {
    scheduler.runRequest(
      priority,
      () => new Promise((resolve) => startedRequests.set(priority, resolve)),
    );
  }
  await setImmediate();
}

async function completeRequest(priority) {
  startedRequests.get(priority)();
  await setImmediate();
}

test('a free slot goes to the highest waiting priority', async () => {
  await submitRequests('background', 'large_file', 'small_file');
  await completeRequest('background');
  expect([...startedRequests.keys()]).toEqual(['background', 'small_file']);
});

test('a clip starts while a file request is in flight', async () => {
  await submitRequests('large_file', 'clip');
  expect([...startedRequests.keys()]).toEqual(['large_file', 'clip']);
});

test('no file request starts while a clip is in flight', async () => {
  scheduler.concurrencyLimit.recordLatency(10);
  await submitRequests('clip', 'small_file');
  expect([...startedRequests.keys()]).toEqual(['clip']);
});

test('a suspension delays file requests until its operation settles', async () => {
  let failOperation;
  scheduler.suspendDuring(new Promise((_resolve, reject) => (failOperation = reject)));
  await submitRequests('small_file');
  expect(startedRequests.size).toBe(0);
  failOperation(new Error('timeout'));
  await setImmediate();
  expect(startedRequests.size).toBe(1);
});
