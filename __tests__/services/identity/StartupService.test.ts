import { defineRecord } from '@/storage/recordKeys';
import { SCHEMA_VERSION } from '@/storage/schemaVersion';

import { TestNetwork } from '../../support/TestNetwork';

let network;

beforeEach(() => {
  network = new TestNetwork();
});

function getStartupState(phone) {
  return phone.services.startup.store.getState();
}

test('a fresh install has no identity', async () => {
  expect(getStartupState(await network.installPhone())).toEqual({ status: 'no_identity' });
});

test('an identity is created without a network', async () => {
  const phone = await network.installPhone();
  phone.setOffline(true);

  await phone.services.startup.createIdentity('');

  expect(phone.account.identity.fingerprint).toMatch(/^[0-9a-f]{64}$/);
});

test('the identity survives a restart', async () => {
  const phone = await network.createPhone('Mum');
  const { identity } = phone.account;

  await phone.restartApp();

  expect(phone.account.identity).toEqual(identity);
});

test('a changed display label survives a restart', async () => {
  const phone = await network.createPhone('Mum');
  await phone.account.profile.setLabel('Granny');
  await phone.restartApp();

  expect(phone.account.profile.store.getState().label).toBe('Granny');
});

test('a second request to create an identity keeps the first', async () => {
  const phone = await network.installPhone();
  const { startup } = phone.services;

  await Promise.all([startup.createIdentity('First'), startup.createIdentity('Second')]);

  expect(phone.account.profile.store.getState().label).toBe('First');
});

test('a keychain entry without storage counts as no identity', async () => {
  const phone = await network.createPhone();
  await phone.stopApp();
  await phone.adapters.keyValueStore.clear();

  await phone.launchApp();

  expect(getStartupState(phone)).toEqual({ status: 'no_identity' });
});

test('storage of a later schema version is refused', async () => {
  const phone = await network.createPhone();
  await phone.account.database.runTransaction((transaction) =>
    transaction.set(defineRecord('schemaVersion'), SCHEMA_VERSION + 1),
  );

  await phone.restartApp();

  expect(getStartupState(phone).error.code).toBe('unsupported_version');
});

describe('when the keychain throws at launch', () => {
  let phone, identity;

  beforeEach(async () => {
    phone = await network.createPhone('Mum');
    identity = phone.account.identity;
    phone.adapters.secretStore.isAvailable = false;
    await phone.restartApp();
    phone.adapters.secretStore.isAvailable = true;
  });

  test('the status is failed', () => {
    expect(getStartupState(phone)).toMatchObject({
      status: 'failed',
      error: { code: 'keychain_unavailable' },
    });
  });

  test('trying again opens the same identity', async () => {
    await phone.services.startup.loadIdentity();

    expect(phone.account.identity).toEqual(identity);
  });

  test('no new identity can replace the stored one', async () => {
    await phone.services.startup.createIdentity('Other');
    await phone.services.startup.loadIdentity();

    expect(phone.account.identity).toEqual(identity);
  });
});
