import Unlink from 'lucide-react-native/icons/unlink';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText, Button, ConfirmSheet, IconBadge, Notice, Sheet } from '@/components';
import { useRunTask } from '@/hooks/useRunTask';
import { spacing } from '@/theme';

import { useDesktopAccount, useDesktopServices } from '../../hooks/useDesktop';
import { DevicePicker } from './DevicePicker';

export function SettingsDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { adapters, config, crashLog } = useDesktopServices();
  const { captureDevices, phoneLink, ringNotification } = useDesktopAccount();
  const { permission } = useStore(ringNotification.store);
  const runTask = useRunTask();
  const [isConfirmingUnlink, setIsConfirmingUnlink] = useState(false);

  useEffect(
    () => crashLog.runInBackground('captureDevices.refresh', captureDevices.refreshDevices()),
    [captureDevices, crashLog],
  );

  function copyCrashLog(): void {
    onClose();
    const copying = adapters.clipboard.writeText(crashLog.exportText());
    runTask('crashLog.copy', copying, t('desktopClient.settings.crashLogCopied'));
  }

  if (isConfirmingUnlink) {
    return (
      <ConfirmSheet
        title={t('desktopClient.settings.unlinkTitle')}
        message={t('desktops.unlink.message')}
        illustration={<IconBadge icon={Unlink} size={96} />}
        confirmLabel={t('desktops.unlink.action')}
        isCancelFirst
        onConfirm={() => phoneLink.unlinkDesktop()}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t('settings.title')} onClose={onClose}>
      <DevicePicker kind="microphone" />
      <DevicePicker kind="camera" />
      {permission === 'blocked' && (
        <Notice tone="info" message={t('desktopClient.notifications.blocked')} />
      )}
      <View style={styles.buttons}>
        <Button
          label={t('desktopClient.settings.copyCrashLog')}
          variant="tinted"
          onPress={copyCrashLog}
          style={styles.button}
        />
        <Button
          label={t('desktopClient.settings.unlink')}
          variant="danger"
          icon={Unlink}
          onPress={() => setIsConfirmingUnlink(true)}
          style={styles.button}
        />
      </View>
      <Button label={t('common.close')} onPress={onClose} />
      <AppText variant="caption" color="textMuted" isCentered>
        {t('settings.about.version', { version: config.appVersion })}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1 },
});
