import Leaf from 'lucide-react-native/icons/leaf';
import Phone from 'lucide-react-native/icons/phone';
import Video from 'lucide-react-native/icons/video';

import type { IconGlyph } from '@/components';
import type { CallMode } from '@/models/call';

export const callModeIcons: Record<CallMode, IconGlyph> = {
  economy: Leaf,
  video: Video,
  voice: Phone,
};
