import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import Pointer from 'lucide-react-native/icons/pointer';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Card, type IconGlyph, IconTile, Row } from '@/components';
import type { CheckName, ReachabilityCheck } from '@/services/reachability/ReachabilityService';
import { spacing } from '@/theme';

const CHECK_ICONS: Record<CheckName, IconGlyph> = {
  notifications: Bell,
  fullScreenCalls: PhoneIncoming,
  backgroundDelivery: Wifi,
  batteryExemption: BatteryCharging,
  microphone: Mic,
  remoteHelp: Pointer,
};

/** Only the app's own setting can be turned off here. The others open the system settings. */
function getActionName({ name, isPassed }: ReachabilityCheck): 'turnOn' | 'turnOff' | 'change' {
  if (!isPassed) return 'turnOn';
  return name === 'backgroundDelivery' ? 'turnOff' : 'change';
}

interface CheckCardProps {
  check: ReachabilityCheck;
  /** Makes the button the screen's primary action. */
  isNextStep: boolean;
  onPress: () => void;
}

/** One check with its state and its button. A failing check also says why it matters. */
export function CheckCard({ check, isNextStep, onPress }: CheckCardProps): ReactNode {
  const { t } = useTranslation();
  const title = t(`reachability.checks.${check.name}.title`);
  const action = t(`reachability.actions.${getActionName(check)}`);
  const button = (
    <Button
      label={action}
      aria-label={t('reachability.actionLabel', { action, title })}
      variant={isNextStep ? 'primary' : 'tinted'}
      onPress={onPress}
    />
  );

  if (check.isPassed) {
    return (
      <Card style={styles.card}>
        <Row
          leading={<IconTile icon={Check} color="success" backgroundColor="successTint" />}
          title={title}
          subtitle={t('common.on')}
          trailing={button}
        />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <Row
        icon={CHECK_ICONS[check.name]}
        title={title}
        subtitle={t(check.isRequired ? 'common.off' : 'reachability.optional')}
      />
      <View style={styles.details}>
        <AppText>{t(`reachability.checks.${check.name}.reason`)}</AppText>
        {button}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  details: { gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
