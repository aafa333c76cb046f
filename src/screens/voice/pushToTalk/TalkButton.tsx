import Mic from 'lucide-react-native/icons/mic';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText, HEADER_MAX_FONT_SCALE, Icon } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { RECORDING_PROFILES } from '@/models/voice';
import type { RecordButton } from '@/screens/voice/recording/useRecordButton';
import { radii, spacing, touchTargets, useTheme } from '@/theme';

const MAX_DURATION_SECONDS = RECORDING_PROFILES.ptt.maxDurationMs / 1000;
const MAX_DIAMETER = 264;
const MAX_WINDOW_HEIGHT_FRACTION = 0.36;
/** Fractions of the diameter. */
const HALO_FRACTION = 0.08;
const ICON_FRACTION = 0.25;

const appearances = {
  idle: { icon: Mic, halo: 'accentTint', background: 'accent', content: 'onAccent' },
  held: { icon: Mic, halo: 'dangerTint', background: 'callEnd', content: 'callText' },
  tapped: {
    icon: SendHorizontal,
    halo: 'surfaceTint',
    background: 'primary',
    content: 'onPrimary',
  },
  offline: { icon: WifiOff, halo: 'transparent', background: 'surfaceTint', content: 'textMuted' },
} as const;

/** The large hold button and its hint. Its position is the same in every state. */
export function TalkButton({ mode, pressProps }: RecordButton): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const isOnline = useStore(useAccount().auth.store, (state) => state.isOnline);
  const diameter = Math.min(MAX_DIAMETER, height * MAX_WINDOW_HEIGHT_FRACTION);
  // A clip that loses its connection can be finished; it is then queued like any message.
  const state = mode === 'idle' && !isOnline ? 'offline' : mode;
  const { icon, halo, background, content } = appearances[state];
  const label = t(`voice.talk.${state}.label`);

  return (
    <View style={styles.container}>
      {/* `Touchable` would dim the label for as long as the button is held. */}
      <Pressable
        role="button"
        aria-label={label}
        disabled={state === 'offline'}
        style={[
          styles.halo,
          { width: diameter, height: diameter, padding: diameter * HALO_FRACTION },
          { backgroundColor: colors[halo] },
        ]}
        {...pressProps}
      >
        <View style={[styles.button, { backgroundColor: colors[background] }]}>
          <Icon glyph={icon} color={content} size={diameter * ICON_FRACTION} />
          <AppText variant="heading" color={content} isCentered maxFontScale={1} selectable={false}>
            {label}
          </AppText>
        </View>
      </Pressable>
      <AppText
        color="textMuted"
        isCentered
        maxFontScale={HEADER_MAX_FONT_SCALE}
        style={styles.hint}
      >
        {t(`voice.talk.${state}.hint`, { seconds: MAX_DURATION_SECONDS })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm },
  // The icon can be replaced during a press, so it must not be the target of the touch.
  halo: { borderRadius: radii.full, pointerEvents: 'box-only' },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
  },
  // Two lines are reserved, so that a change of hint does not move the button.
  hint: { minHeight: touchTargets.regular },
});
