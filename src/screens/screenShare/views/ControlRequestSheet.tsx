import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Button, FontScaleLimit, Notice, Sheet } from '@/components';
import { useUiHost } from '@/hooks/useUiHost';
import { getContactName } from '@/locales/getContactName';
import type { Contact } from '@/models/contact';
import { FIXED_TEXT_MAX_FONT_SCALE, useIsShortWindow } from '@/screens/call/views/callLayout';
import { spacing } from '@/theme';

import type { ScreenShareActions } from './ScreenShareActions';

/** The helper chooses when the sheet opens, so it can appear under a finger that is about to tap. */
export const ALLOW_DELAY_MS = 1000;

function NewContactWarning({ name, ageMs }: { name: string; ageMs: number }): ReactNode {
  const { t } = useTranslation();
  const hourCount = Math.floor(ageMs / millisecondsInHour);
  const minuteCount = Math.max(1, Math.floor(ageMs / millisecondsInMinute));
  const title =
    hourCount > 0
      ? t('screenShare.request.addedHoursAgo', { name, count: hourCount })
      : t('screenShare.request.addedMinutesAgo', { name, count: minuteCount });
  return <Notice tone="danger" title={title} message={t('screenShare.request.scamWarning')} />;
}

interface ControlRequestSheetProps {
  contact: Contact;
  /** Adds Stop sharing, which repeated requests would otherwise keep covered. */
  isRepeated: boolean;
  actions: ScreenShareActions;
}

/** Asks the sharer for consent. The warning and the buttons do not scroll, and closing denies. */
export function ControlRequestSheet({
  contact,
  isRepeated,
  actions,
}: ControlRequestSheetProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useUiHost().adapters;
  const isShortWindow = useIsShortWindow();
  const [canAllow, setCanAllow] = useState(false);
  const [ageMs] = useState(() => clock.getWallTimeMs() - contact.createdAt);
  useEffect(() => clock.startTimer(ALLOW_DELAY_MS, () => setCanAllow(true)), [clock]);

  const name = getContactName(t, contact);
  const isNewContact = ageMs < millisecondsInDay;
  const buttonStyle = isShortWindow ? styles.inlineButton : styles.stackedButton;
  const denyButton = (
    <Button
      label={t('screenShare.request.deny')}
      variant={isNewContact ? 'primary' : 'secondary'}
      onPress={() => actions.denyControl()}
      style={buttonStyle}
    />
  );
  const footer = (
    <>
      {isNewContact ? (
        <NewContactWarning name={name} ageMs={ageMs} />
      ) : (
        <Notice message={t('screenShare.request.warning')} />
      )}
      <View style={styles.buttons}>
        {isNewContact && denyButton}
        <Button
          label={t('screenShare.request.allow')}
          variant={isNewContact ? 'secondary' : 'primary'}
          isDisabled={!canAllow}
          onPress={() => actions.allowControl()}
          style={buttonStyle}
        />
        {!isNewContact && denyButton}
        {isRepeated && (
          <Button
            label={t('screenShare.stop')}
            variant="danger"
            onPress={() => actions.stopSharing()}
            style={buttonStyle}
          />
        )}
      </View>
    </>
  );
  return (
    <FontScaleLimit maxFontScale={FIXED_TEXT_MAX_FONT_SCALE}>
      <Sheet
        title={t('screenShare.request.title', { name })}
        message={t('screenShare.request.message', { name })}
        illustration={
          !isShortWindow && <Avatar fingerprint={contact.id} label={contact.label} size={80} />
        }
        footer={footer}
        onClose={() => actions.denyControl()}
      />
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  stackedButton: { width: '100%' },
  inlineButton: { flexGrow: 1 },
});
