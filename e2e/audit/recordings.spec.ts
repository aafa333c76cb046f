import { connectCall, endCall } from '../support/calls/steps';
import { test } from '../support/fixtures';
import { auditScreen } from './support/auditScreen';
import { suspendDisplayTimers } from './support/calls';
import { failMethod, suspendMethod } from './support/faults';

/** A short recording would end before its audit does. */
function loopPlayback({ page }) {
  return page.evaluate(() => {
    const { play } = HTMLAudioElement.prototype;
    HTMLAudioElement.prototype.play = function () {
      this.loop = true;
      return play.call(this);
    };
  });
}

test('the Recordings tab', async ({ connectedPhones: { mum, anna } }) => {
  await suspendDisplayTimers(anna);
  await anna.getButton('Back').click();
  const restoreLoading = await failMethod(anna, 'account.recordings.loadNextPage');
  const resumeLoading = await suspendMethod(anna, 'account.recordings.loadNextPage');
  await anna.getTab('Recordings').click();
  await anna.getText('Opening your recordings…').waitFor();
  await auditScreen(anna, 'Recordings/loading');
  await resumeLoading();
  await anna.getButton('Try again').waitFor();
  await auditScreen(anna, 'Recordings/failed');
  await restoreLoading();
  await anna.getButton('Try again').click();
  await anna.getText('Calls you make are recorded here').waitFor();
  await auditScreen(anna, 'Recordings/empty');

  await connectCall(mum, anna, 'economy');
  await anna.getText(/^Economy call, (?!0:0[01])/).waitFor();
  await endCall(mum);
  await anna.getButton('Close').click();
  const playButton = anna.getButton(/^Play the call with Mum/);
  await playButton.waitFor();
  await auditScreen(anna, 'Recordings/list');

  const restorePlayback = await failMethod(anna, 'adapters.audioPlayer.startPlayback');
  await playButton.click();
  await anna.getText(/^This could not be played/).waitFor();
  await auditScreen(anna, 'Recordings/play-failed');
  await restorePlayback();
  await loopPlayback(anna);
  await anna.getButton('Play').click();
  await anna.getButton('Pause').waitFor();
  await auditScreen(anna, 'Recordings/playing');

  await anna.getButton('Delete').click();
  await auditScreen(anna, 'Recordings/delete');
  const restoreDeletion = await failMethod(anna, 'account.recordings.deleteRecording');
  await anna.getButton('Delete recording').click();
  await anna.page.getByTestId('sheet').getByRole('alert').waitFor();
  await auditScreen(anna, 'Recordings/delete-failed');
  await restoreDeletion();
  await anna.getButton('Delete recording').click();
  await anna.getText('Recording deleted').waitFor();
  await auditScreen(anna, 'Recordings/deleted');
});
