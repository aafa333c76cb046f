import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import type { IconGlyph } from '@/components';
import type { DeliveryState } from '@/models/message';

export const deliveryStateIcons: Record<DeliveryState, IconGlyph> = {
  sending: Clock,
  sent: Check,
  delivered: CheckCheck,
  failed: RotateCw,
};
