import { InboxSubscription } from '@/backend/InboxSubscription';

function createDocuments(...ids) {
  return ids.map((id) => ({ id, data: {} }));
}

function flushPromises() {
  return new Promise(setImmediate);
}

function startSubscription() {
  const detachListener = jest.fn();
  const source = { attachListener: jest.fn(() => detachListener), fetchPage: jest.fn() };
  const reportedIds = [];
  const subscription = new InboxSubscription(source, (documents) =>
    reportedIds.push(...documents.map(({ id }) => id)),
  );
  subscription.start();
  return {
    detachListener,
    reportedIds,
    source,
    subscription,
    emitSnapshot: (ids, { isWindowFull }) =>
      source.attachListener.mock.lastCall[0](createDocuments(...ids), isWindowFull),
    queuePage: (ids, { isFull }) =>
      source.fetchPage.mockResolvedValueOnce({ documents: createDocuments(...ids), isFull }),
    async deleteDocuments(...ids) {
      subscription.recordDeletion(ids);
      await flushPromises();
    },
  };
}

test('keeps the listener while its window has room', async () => {
  const { deleteDocuments, detachListener, emitSnapshot, source } = startSubscription();

  emitSnapshot(['a'], { isWindowFull: false });
  await deleteDocuments('a');

  expect(detachListener).not.toHaveBeenCalled();
  expect(source.fetchPage).not.toHaveBeenCalled();
});

test('reads no page while a reported document is undeleted', async () => {
  const { deleteDocuments, emitSnapshot, source } = startSubscription();
  emitSnapshot(['a'], { isWindowFull: false });
  emitSnapshot(['b'], { isWindowFull: true });

  await deleteDocuments('b');

  expect(source.fetchPage).not.toHaveBeenCalled();
});

test('reads a backlog in pages, and then listens again', async () => {
  const { deleteDocuments, emitSnapshot, queuePage, reportedIds, source } = startSubscription();
  queuePage(['b'], { isFull: true });
  queuePage(['c'], { isFull: false });
  emitSnapshot(['a'], { isWindowFull: true });

  for (const id of ['a', 'b', 'c']) await deleteDocuments(id);

  expect(reportedIds).toEqual(['a', 'b', 'c']);
  expect(source.attachListener).toHaveBeenCalledTimes(2);
});

test('listens again after an empty page', async () => {
  const { deleteDocuments, emitSnapshot, queuePage, source } = startSubscription();
  queuePage([], { isFull: false });
  emitSnapshot(['a'], { isWindowFull: true });

  await deleteDocuments('a');

  expect(source.attachListener).toHaveBeenCalledTimes(2);
});

test('leaves the rest of a backlog to the listener after a page fails', async () => {
  const { deleteDocuments, detachListener, emitSnapshot, reportedIds, source } =
    startSubscription();
  source.fetchPage.mockRejectedValue(new Error('timeout'));
  emitSnapshot(['a'], { isWindowFull: true });
  await deleteDocuments('a');

  emitSnapshot(['b'], { isWindowFull: true });
  await deleteDocuments('b');

  expect(reportedIds).toEqual(['a', 'b']);
  expect(detachListener).toHaveBeenCalledTimes(1);
});

test('discards a page that arrives after stop', async () => {
  const { emitSnapshot, queuePage, reportedIds, subscription } = startSubscription();
  queuePage(['b'], { isFull: false });
  emitSnapshot(['a'], { isWindowFull: true });
  subscription.recordDeletion(['a']);

  subscription.stop();
  await flushPromises();

  expect(reportedIds).toEqual(['a']);
});
