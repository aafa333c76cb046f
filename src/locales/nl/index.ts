import backup from './backup.json';
import call from './call.json';
import callHistory from './callHistory.json';
import callNotification from './callNotification.json';
import chats from './chats.json';
import common from './common.json';
import contactDeletion from './contactDeletion.json';
import contacts from './contacts.json';
import conversation from './conversation.json';
import desktopClient from './desktopClient.json';
import desktops from './desktops.json';
import display from './display.json';
import errors from './errors.json';
import formats from './formats.json';
import invites from './invites.json';
import media from './media.json';
import notifications from './notifications.json';
import onboarding from './onboarding.json';
import permissions from './permissions.json';
import playback from './playback.json';
import reachability from './reachability.json';
import profilePhoto from './profilePhoto.json';
import recordings from './recordings.json';
import scanner from './scanner.json';
import screenShare from './screenShare.json';
import settings from './settings.json';
import sharedMedia from './sharedMedia.json';
import storage from './storage.json';
import vault from './vault.json';
import voice from './voice.json';

export const nl = {
  backup,
  call,
  callHistory,
  callNotification,
  chats,
  common,
  contactDeletion,
  contacts,
  conversation,
  desktopClient,
  desktops,
  display,
  errors,
  formats,
  invites,
  media,
  notifications,
  onboarding,
  permissions,
  playback,
  reachability,
  profilePhoto,
  recordings,
  scanner,
  screenShare,
  settings,
  sharedMedia,
  storage,
  vault,
  voice,
};
