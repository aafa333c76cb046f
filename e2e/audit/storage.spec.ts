import { readSample } from '../../__tests__/support/mediaSamples';
import { test } from '../support/fixtures';
import { attachFiles, sendSelection } from '../support/media';
import { auditScreen } from './support/auditScreen';
import { failMethod, suspendMethod } from './support/faults';

const PHOTO = { name: 'Mill.jpg', mimeType: 'image/jpeg', buffer: readSample('landscape.jpg') };

test('Storage', async ({ connectedPhones: { mum } }) => {
  await attachFiles(mum, 'Photos and videos', [PHOTO, PHOTO]);
  await sendSelection(mum);
  await mum.getButton('Back').click();
  await mum.getTab('Settings').click();
  const resumeMeasurement = await suspendMethod(mum, 'account.storageUsage.measureUsage');
  await mum.getButton('Storage').click();
  await mum.getText('Adding it all up…').waitFor();
  await auditScreen(mum, 'Storage/loading');

  const restoreFileSystem = await failMethod(mum, 'adapters.fileSystem.getFreeSpaceBytes');
  await resumeMeasurement();
  await mum.getButton('Try again').waitFor();
  await auditScreen(mum, 'Storage/failed');

  await restoreFileSystem();
  await mum.getButton('Try again').click();
  await mum.getHeading('By contact').waitFor();
  await auditScreen(mum, 'Storage/default');

  await mum.changeSettings({ freeSpaceBytes: 150 * 1024 ** 2 });
  await mum.getButton(/^Anna, /).click();
  await mum.getText(/^from your chat/).waitFor();
  await auditScreen(mum, 'ContactStorage/low-space');

  await mum.getButton(/^Photos, /).click();
  await mum.getButton(/^All of them/).waitFor();
  await auditScreen(mum, 'ContactStorage/ages');

  await mum.getButton(/^All of them/).click();
  await mum.getButton('Remove').waitFor();
  await auditScreen(mum, 'ContactStorage/confirm-removal');

  await mum.getButton('Remove').click();
  await mum.getHeading('Nothing to tidy up').waitFor();
  await auditScreen(mum, 'ContactStorage/empty');
});
