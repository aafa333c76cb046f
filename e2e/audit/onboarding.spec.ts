import { test } from '../support/fixtures';
import { auditScreen } from './support/auditScreen';
import { failMethod, suspendMethod } from './support/faults';

test('creating an identity', async ({ openPhone }) => {
  const phone = await openPhone('Mum');
  await phone.getButton('Create identity').waitFor();
  await auditScreen(phone, 'Welcome/default');

  await phone.getButton('Create identity').click();
  await phone.getButton('Continue').waitFor();
  await auditScreen(phone, 'CreateIdentity/empty');

  await phone.getField('Display label (optional)').fill('Grandmother Margarethe from Lübeck');
  await phone.getButton('Continue').click();
  await phone.getText(/too long/).waitFor();
  await auditScreen(phone, 'CreateIdentity/too-long');

  const restoreKeychain = await failMethod(phone, 'adapters.secretStore.readSecret');
  await phone.getField('Display label (optional)').fill('Mum');
  await phone.getButton('Continue').click();
  await phone.getHeading('Porchlight could not open').waitFor();
  await auditScreen(phone, 'Launch/failed');

  await restoreKeychain();
  await phone.page.evaluate(() =>
    window.previewPhone.services.adapters.keyValueStore.setMany({
      schemaVersion: 'corrupt',
      'replica/schemaVersion': 'corrupt',
    }),
  );
  await phone.getButton('Try again').click();
  await phone.getText(/before you reinstall/).waitFor();
  await auditScreen(phone, 'Launch/corrupt');

  await suspendMethod(phone, 'adapters.secretStore.readSecret');
  await phone.getButton('Try again').click();
  await phone.page.getByLabel('Opening Porchlight').waitFor();
  await auditScreen(phone, 'Launch/loading');
});
