import { setOwnPhoto } from '../support/contacts';
import { TestNetwork } from '../support/TestNetwork';

async function countLaunchReads(network, phone) {
  await phone.stopApp();
  const getMany = jest.spyOn(phone.adapters.keyValueStore, 'getMany');
  await phone.launchApp();
  await network.flushTasks();
  const requestCount = getMany.mock.calls.length;
  getMany.mockRestore();
  return requestCount;
}

test('another contact adds no storage request to a launch', async () => {
  const network = new TestNetwork();
  const { alice } = await network.createContactPair();
  await setOwnPhoto(network, alice);
  const expectedCount = await countLaunchReads(network, alice);

  await network.connectPhones(alice, await network.createPhone('Carol'));

  expect(await countLaunchReads(network, alice)).toBe(expectedCount);
});
