import FaceSlightlyFrowning from 'lucide-react-native/icons/face-slightly-frowning';
import Heart from 'lucide-react-native/icons/heart';
import FaceGrinning from 'lucide-react-native/icons/face-grinning';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';

import type { IconGlyph } from '@/components';
import type { ReactionKind } from '@/models/reaction';

export const reactionIcons: Record<ReactionKind, IconGlyph> = {
  love: Heart,
  like: ThumbsUp,
  funny: FaceGrinning,
  sad: FaceSlightlyFrowning,
};
