import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button, Notice, Sheet } from '@/components';
import type { SystemSettingsPage } from '@/platform/InputInjector';
import { CallNotice } from '@/screens/call/views/CallNotice';
import { createStylesHook, radii, spacing } from '@/theme';

const STEP_NAMES = ['open', 'choose', 'enable'] as const;

interface AccessibilitySetupSheetProps {
  name: string;
  /** Given on the sharer's phone. Without it, the sheet addresses the helper. */
  onOpenSettings?: (page: SystemSettingsPage) => void;
  /** Replaces Deny where no request is pending. */
  closeLabel?: string;
  onClose: () => void;
}

/** The steps that enable Android's accessibility service. Both sides see the same steps. */
export function AccessibilitySetupSheet({
  name,
  onOpenSettings,
  closeLabel,
  onClose,
}: AccessibilitySetupSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const sharer = onOpenSettings ? 'me' : 'them';
  return (
    <Sheet
      title={t(`screenShare.setup.title.${sharer}`, { name })}
      message={t(`screenShare.setup.message.${sharer}`, { name })}
      onClose={onClose}
    >
      {STEP_NAMES.map((stepName, index) => (
        <View key={stepName} accessible style={styles.step}>
          <View style={styles.stepNumber}>
            <AppText variant="bodyStrong" color="primary" maxFontScale={1}>
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.stepText}>{t(`screenShare.setup.steps.${stepName}`)}</AppText>
        </View>
      ))}
      {onOpenSettings && (
        <Button
          label={t('screenShare.setup.openAccessibility')}
          onPress={() => onOpenSettings('accessibility')}
        />
      )}
      <Notice
        tone="info"
        title={t('screenShare.setup.restrictedTitle')}
        message={t('screenShare.setup.restrictedMessage')}
      />
      {onOpenSettings && (
        <Button
          label={t('screenShare.setup.openAppInfo')}
          variant="tinted"
          onPress={() => onOpenSettings('app_info')}
        />
      )}
      <Button
        label={closeLabel ?? t(onOpenSettings ? 'screenShare.request.deny' : 'common.close')}
        variant="secondary"
        onPress={onClose}
      />
    </Sheet>
  );
}

/** Shows the helper the steps at once, and again on request. */
export function HelperSetupNotice({ name }: { name: string }): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(true);
  if (isSheetOpen) {
    return <AccessibilitySetupSheet name={name} onClose={() => setIsSheetOpen(false)} />;
  }
  return (
    <CallNotice
      isInline
      message={t('screenShare.setup.title.them', { name })}
      action={{ label: t('screenShare.setup.showSteps'), onPress: () => setIsSheetOpen(true) }}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  step: { flexDirection: 'row', gap: spacing.md },
  stepNumber: {
    alignItems: 'center',
    justifyContent: 'center',
    width: spacing.xxl,
    height: spacing.xxl,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceTint,
  },
  stepText: { flex: 1, alignSelf: 'center' },
}));
