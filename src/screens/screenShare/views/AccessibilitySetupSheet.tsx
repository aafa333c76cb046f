import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FontScaleLimit, Notice, NumberedSteps, Sheet } from '@/components';
import type { SystemSettingsPage } from '@/platform/InputInjector';
import { FIXED_TEXT_MAX_FONT_SCALE } from '@/screens/call/views/callLayout';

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
  const footer = (
    <>
      {onOpenSettings && (
        <Button
          label={t('screenShare.setup.openAccessibility')}
          onPress={() => onOpenSettings('accessibility')}
        />
      )}
      <Button
        label={closeLabel ?? t(onOpenSettings ? 'screenShare.request.deny' : 'common.close')}
        variant="secondary"
        onPress={onClose}
      />
    </>
  );
  return (
    <FontScaleLimit maxFontScale={FIXED_TEXT_MAX_FONT_SCALE}>
      <Sheet
        title={t(`screenShare.setup.title.${sharer}`, { name })}
        message={t(`screenShare.setup.message.${sharer}`, { name })}
        footer={footer}
        onClose={onClose}
      >
        <NumberedSteps
          steps={STEP_NAMES.map((stepName) => t(`screenShare.setup.steps.${stepName}`))}
        />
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
    </FontScaleLimit>
  );
}
