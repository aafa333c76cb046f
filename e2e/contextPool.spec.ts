import { expect, test } from './support/fixtures';

test('a reused context has nothing that its last page stored', async ({ contextPool }) => {
  const context = await contextPool.acquireContext([]);
  const page = await context.newPage();
  await page.goto('/icon.svg');
  await page.evaluate(() => {
    // Unlike a timer, a message channel repeats the write without a delay.
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = ({ data: writeCount }) => {
      localStorage.setItem('writeCount', writeCount);
      port2.postMessage(writeCount + 1);
    };
    port2.postMessage(1);
  });

  await contextPool.releaseContext(context);
  const reusedContext = await contextPool.acquireContext([]);
  const nextPage = await reusedContext.newPage();
  await nextPage.goto('/icon.svg');
  const storedKeys = await nextPage.evaluate(() => Object.keys(localStorage));
  await contextPool.releaseContext(reusedContext);

  expect(reusedContext).toBe(context);
  expect(storedKeys).toEqual([]);
});
