import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText, Button, ErrorNotice, Notice, RadioGroup } from '@/components';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { CaptureDeviceKind } from '@/platform/CaptureDevices';
import { spacing } from '@/theme';

import { useDesktopAccount, useDesktopServices } from '../../hooks/useDesktop';
import { getSelectedDeviceId } from '../../services/CaptureDeviceService';

/** Chooses the microphone or the camera. The choice also applies to a call in progress. */
export function DevicePicker({ kind }: { kind: CaptureDeviceKind }): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useDesktopServices().adapters;
  const { calls, captureDevices } = useDesktopAccount();
  const state = useStore(captureDevices.store);
  const [isBlocked, setIsBlocked] = useState(false);
  const title = t(`desktopClient.settings.${kind}`);
  const selectedId = getSelectedDeviceId(state, kind);
  const devices = state.devices.filter((device) => device.kind === kind);
  const options = [{ id: undefined, name: t('desktopClient.settings.automatic') }, ...devices];

  const listing = useAsyncAction('captureDevices.list', async () => {
    setIsBlocked((await permissions.requestPermission(kind)) !== 'granted');
    await captureDevices.refreshDevices();
  });
  const selection = useAsyncAction('captureDevices.select', async (deviceId?: string) => {
    await captureDevices.selectDevice(kind, deviceId);
    await calls.reopenDevice(kind);
  });

  return (
    <View style={styles.picker}>
      <AppText variant="bodyStrong">{title}</AppText>
      {devices.length === 0 ? (
        <Button
          label={t(`desktopClient.settings.showDevices.${kind}`)}
          variant="tinted"
          isBusy={listing.isPending}
          onPress={listing.run}
        />
      ) : (
        <RadioGroup
          label={title}
          options={options.map(({ id, name }) => ({ value: id, title: name }))}
          selectedValue={selectedId}
          onSelect={selection.run}
        />
      )}
      {isBlocked && <Notice message={t(`permissions.${kind}.message`)} />}
      <ErrorNotice message={listing.errorMessage ?? selection.errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
});
