import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CallNotice } from '@/screens/call/views/CallNotice';

import { AccessibilitySetupSheet } from './AccessibilitySetupSheet';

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
