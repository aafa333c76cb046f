import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook, radii, spacing } from '@/theme';

import { AppText } from './AppText';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A line of a `RowGroup` that is one large switch, with its state also in words. */
export function SwitchRow({ title, subtitle, isOn, onChange }: SwitchRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      accessibilityHint={subtitle}
      onPress={() => onChange(!isOn)}
    >
      <Row
        title={title}
        subtitle={subtitle}
        trailing={
          <View style={styles.control}>
            <AppText variant="bodyStrong">{t(isOn ? 'common.on' : 'common.off')}</AppText>
            <View style={[styles.track, isOn && styles.activeTrack]}>
              <View style={styles.thumb} />
            </View>
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  track: {
    width: 60,
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.inputOutline,
  },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 28, height: 28, borderRadius: radii.full, backgroundColor: colors.onPrimary },
}));
