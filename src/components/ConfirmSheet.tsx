import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '@/hooks/useAsyncAction';

import { Button } from './Button';
import type { ButtonVariant } from './buttonVariants';
import { BANNER_MAX_FONT_SCALE, ErrorNotice } from './Notice';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmButtonsProps {
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
  /** Set it if "Cancel" could be read as the confirmation. */
  cancelLabel?: string;
  /** Set it if a double tap on the previous step's button would otherwise hit the confirmation. */
  isCancelFirst?: boolean;
  /** `onClose` follows if it resolves. If it rejects, the error is shown above the buttons. */
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
}

/** The footer of `ConfirmSheet`, for a sheet whose second step is a confirmation. */
export function ConfirmButtons({
  confirmLabel,
  confirmVariant = 'dangerSolid',
  cancelLabel,
  isCancelFirst = false,
  onConfirm,
  onClose,
}: ConfirmButtonsProps): ReactNode {
  const { t } = useTranslation();
  const confirmation = useAsyncAction('ui.confirm', async () => {
    await onConfirm();
    onClose();
  });
  const cancelButton = (
    <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onClose} />
  );
  return (
    <>
      <ErrorNotice message={confirmation.errorMessage} maxFontScale={BANNER_MAX_FONT_SCALE} />
      {isCancelFirst && cancelButton}
      <Button
        label={confirmLabel}
        variant={confirmVariant}
        isBusy={confirmation.isPending}
        onPress={confirmation.run}
      />
      {!isCancelFirst && cancelButton}
    </>
  );
}

type ConfirmSheetProps = Pick<SheetProps, 'title' | 'message' | 'illustration'> &
  ConfirmButtonsProps;

/** Asks before a destructive action. `message` names what will be lost. */
export function ConfirmSheet({
  title,
  message,
  illustration,
  ...buttonProps
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet
      title={title}
      message={message}
      illustration={illustration}
      onClose={buttonProps.onClose}
      footer={<ConfirmButtons {...buttonProps} />}
    />
  );
}
