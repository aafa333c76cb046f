import { test } from '../support/fixtures';
import { auditScreen } from './support/auditScreen';

test('creating an identity', async ({ openPhone }) => {
  const phone = await openPhone('Mum');
  await phone.getButton('Create identity').waitFor();
  await auditScreen(phone, 'Welcome/default');

  await phone.getButton('Create identity').click();
  await auditScreen(phone, 'CreateIdentity/empty');
  await phone.getButton('Continue').click();
  await phone.getTab('Settings').click();
  await auditScreen(phone, 'Settings/default');
});
