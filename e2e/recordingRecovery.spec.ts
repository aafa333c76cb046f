import { connectCall } from './support/calls/steps';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

/** About five seconds at 24 kbps. */
const MIN_FILE_SIZE_BYTES = 15_000;

/** The size of the only stored file, which is the recording in progress. */
function readRecordingFileSize(phone: Phone): Promise<number> {
  return phone.page.evaluate(async () => {
    const { fileSystem } = window.previewPhone.services.adapters;
    const [name] = await fileSystem.listFileNames(fileSystem.persistentDirectory);
    return name ? fileSystem.getFileSize(`${fileSystem.persistentDirectory}/${name}`) : 0;
  });
}

test('after the app is killed in a call, the recording so far plays to its end', async ({
  connectedPhones: { mum, anna },
}) => {
  await connectCall(anna, mum, 'voice');
  await expect.poll(() => readRecordingFileSize(mum)).toBeGreaterThan(MIN_FILE_SIZE_BYTES);

  await mum.launchApp();
  await mum.getTab('Recordings').click();
  await mum.getButton(/^Play the call with Anna/).click();

  await expect(mum.getButton('Pause')).toBeVisible();
  await expect(mum.getButton('Play')).toBeVisible();
  expect(await mum.readCrashLog()).not.toContain('playback');
});
