import { combineServices } from '@/services/Service';

test('a service that fails to stop does not leave the others running', async () => {
  const error = new Error('stop failed');
  const firstService = { start() {}, stop: jest.fn() };
  const failingService = { start() {}, stop: () => Promise.reject(error) };

  await expect(combineServices([firstService, failingService]).stop()).rejects.toBe(error);

  expect(firstService.stop).toHaveBeenCalled();
});
