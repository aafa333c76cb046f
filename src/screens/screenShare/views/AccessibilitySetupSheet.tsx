import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, NumberedSteps, Sheet } from '@/components';
import type { SystemSettingsPage } from '@/platform/InputInjector';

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
  const sharer = onOpenSettings ? 'me' : 'them';
  return (
    <Sheet
      title={t(`screenShare.setup.title.${sharer}`, { name })}
      message={t(`screenShare.setup.message.${sharer}`, { name })}
      footer={
        <Button
          label={closeLabel ?? t(onOpenSettings ? 'screenShare.request.deny' : 'common.close')}
          variant="secondary"
          onPress={onClose}
        />
      }
      onClose={onClose}
    >
      <NumberedSteps
        steps={STEP_NAMES.map((stepName) => t(`screenShare.setup.steps.${stepName}`))}
      />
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
    </Sheet>
  );
}
