import { test } from '../support/fixtures';
import { createInviteLink } from '../support/flows';
import type { Phone } from '../support/Phone';
import { addContact, LONG_LABEL } from './support/conversations';
import { createStateAuditor } from './support/createStateAuditor';
import { suspendMethod } from './support/faults';

const REFUSED_INVITE_REQUEST = /status of 4\d\d.*\/(getInvite|acceptInvite)/;

/** Creates an invite under `label` without changing the screen. */
function createInvite(phone: Phone, label: string) {
  return phone.page.evaluate(async (label) => {
    const { invites, profile } = window.previewPhone.services.startup.store.getState().account;
    await profile.setLabel(label);
    return invites.ensureInvite();
  }, label);
}

function revokeInvite(phone: Phone, inviteId: string): Promise<void> {
  return phone.page.evaluate((inviteId) => {
    const { invites } = window.previewPhone.services.startup.store.getState().account;
    return invites.revokeInvite(inviteId);
  }, inviteId);
}

/** Holds back Firestore's listeners until the returned function is called. */
async function suspendListeners(phone: Phone): Promise<() => void> {
  let resumeListeners;
  const resumed = new Promise((resolve) => (resumeListeners = resolve));
  await phone.page.route(/Firestore\/Listen/, (route) => resumed.then(() => route.continue()));
  // A change of connection closes the open stream.
  await phone.changeSettings({ connectionType: 'cellular' });
  return resumeListeners;
}

test('making and entering an invite', async ({ openPhoneWithIdentity }) => {
  const phone = await openPhoneWithIdentity('Mum');
  const auditState = createStateAuditor(phone, ['invite#']);

  await phone.changeSettings({ connectionType: 'none' });
  const resumeCreation = await suspendMethod(phone, 'account.invites.ensureInvite');
  await phone.getButton('Invite').click();
  await auditState('Invite/loading', 'Making your invite…');
  await resumeCreation();
  await auditState('Invite/offline', 'Your invite could not be made');
  await phone.changeSettings({ connectionType: 'wifi' });
  await phone.getButton('Share link').click();
  await auditState('Invite/shared', 'New invite');

  await phone.getButton('Revoke').click();
  await auditState('Invite/revoke', 'Revoke this invite?');
  await phone.getButton('Revoke invite').click();
  await auditState('Invite/revoked', 'Revoked');

  await phone.getButton('I have an invite').click();
  await phone.writeClipboard('');
  await phone.getButton('Paste link').click();
  await auditState('EnterInvite/clipboard-empty', /Nothing is copied/);

  await phone.getField('Invite link').fill('example.com');
  await auditState('EnterInvite/typed', 'Open invite');
  await phone.getButton('Open invite').click();
  await auditState('AcceptInvite/not-recognized', /not a Porchlight invite/);
  await phone.getButton('Close').click();

  await phone.getButton('Scan code').click();
  await auditState('ScanInvite/scanning', 'Point the camera at the code');
  await phone.getButton('Back').click();
  await phone.page.evaluate(() => {
    window.previewPhone.services.adapters.QrScanner = ({ onError }) =>
      queueMicrotask(() => onError(new Error('The camera is in use.')));
  });
  await phone.getButton('Scan code').click();
  await auditState('ScanInvite/camera-failed', 'The camera could not start');
});

test('accepting an invite', async ({ browserErrors, openPhoneWithIdentity }) => {
  browserErrors.allowErrors(REFUSED_INVITE_REQUEST);
  const [inviter, invitee] = await Promise.all([
    openPhoneWithIdentity('Mum'),
    openPhoneWithIdentity(LONG_LABEL),
  ]);
  const auditInviter = createStateAuditor(inviter, [LONG_LABEL]);
  const auditInvitee = createStateAuditor(invitee);

  const unnamedInvite = await createInvite(inviter, '');
  await invitee.changeSettings({ connectionType: 'none' });
  await invitee.openLink(unnamedInvite.link);
  await auditInvitee('AcceptInvite/offline', /^No connection/);
  await invitee.changeSettings({ connectionType: 'wifi' });
  await invitee.getButton('Accept').click();
  await auditInvitee('AcceptInvite/label-missing', 'Type a name first.');

  await invitee.changeSettings({ connectionType: 'none' });
  await invitee.getField('What do you call them?').fill('Grandpa');
  await invitee.getButton('Accept').click();
  await auditInvitee('Chats/acceptance-pending', 'Connecting to Grandpa');
  await revokeInvite(inviter, unnamedInvite.id);
  await invitee.changeSettings({ connectionType: 'wifi' });
  await auditInvitee('Chats/acceptance-rejected', /Tap to dismiss/);

  await invitee.openLink(unnamedInvite.link);
  await auditInvitee('AcceptInvite/invalid', /An invite works once/);

  await addContact(invitee, 'Dad');
  await invitee.openLink((await createInvite(inviter, 'Dad')).link);
  await auditInvitee('AcceptInvite/label-duplicate', /already have a contact called Dad/);

  await createInvite(inviter, 'Mum');
  const resumeOpening = await suspendMethod(invitee, 'account.inviteAcceptance.openInvite');
  await invitee.openLink(await createInviteLink(inviter));
  await auditInvitee('AcceptInvite/loading', 'Opening the invite…');
  await resumeOpening();
  await auditInvitee('AcceptInvite/default', 'Mum invited you');

  const resumeListeners = await suspendListeners(inviter);
  await invitee.getButton('Accept').click();
  await invitee.getField('Message').waitFor();
  // This also asks the server for the state of the first invite.
  const secondInvite = await createInvite(inviter, 'Mum');
  await auditInviter('Invite/connecting', /Connecting you/);
  resumeListeners();
  await auditInviter('Invite/accepted', 'Open chat');

  await invitee.openLink(secondInvite.link);
  await auditInvitee('AcceptInvite/existing-contact', /Accept to reconnect/);
});
