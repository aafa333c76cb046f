import { getContactName } from '@/locales/getContactName';
import { isOwnScreenExposed } from '@/models/screenShare';
import type { StopBannerTexts } from '@/platform/InputInjector';
import type { PlatformAdapters } from '@/platform/PlatformAdapters';
import type { CallService } from '@/services/calls/CallService';
import type { ContactService } from '@/services/contacts/ContactService';
import type { CrashLog } from '@/services/diagnostics/CrashLog';
import type { RemoteInputGate } from '@/services/screenShare/RemoteInputGate';
import { ScreenShareService } from '@/services/screenShare/ScreenShareService';
import type { VaultService } from '@/services/vault/VaultService';

import { createTranslator } from './createTranslator';

interface ScreenShareContext extends PlatformAdapters {
  calls: CallService;
  contacts: ContactService;
  crashLog: CrashLog;
  remoteInputGate: RemoteInputGate;
  vault: VaultService;
}

/** Connects `ScreenShareService` to what only a phone has: remote control and the Vault. */
export function createScreenShareService(context: ScreenShareContext): ScreenShareService {
  const { calls, contacts, inputInjector, remoteInputGate, systemPreferences, vault } = context;
  const translator = createTranslator(systemPreferences);

  function getBannerTexts(): StopBannerTexts {
    const t = translator.getTranslateFunction();
    const { call } = calls.store.getState();
    const name = getContactName(t, call ? contacts.getContact(call.contactId) : undefined);
    return {
      message: t('screenShare.banner.me', { name }),
      stopLabel: t('screenShare.banner.stop'),
      moveLabel: t('screenShare.banner.move'),
    };
  }

  const screenShare = new ScreenShareService({
    ...context,
    controlTarget: inputInjector && { inputInjector, remoteInputGate, getBannerTexts },
  });
  screenShare.store.subscribe((state, previousState) => {
    if (isOwnScreenExposed(state) && !isOwnScreenExposed(previousState)) vault.lockVault();
  });
  return screenShare;
}
