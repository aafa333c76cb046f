import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components';
import { findLinks, getLinkDestination } from '@/models/links';

import { useOpenLink } from './useOpenLink';

const MAX_BUTTON_COUNT = 5;
/** A host name has no spaces at which to wrap. */
const MAX_FONT_SCALE = 1.35;

interface LinkButtonsProps {
  text: string;
  onPress: () => void;
}

/** A button for each link in `text`, because an inline link is a small target. */
export function LinkButtons({ text, onPress }: LinkButtonsProps): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return findLinks(text)
    .slice(0, MAX_BUTTON_COUNT)
    .map((link) => (
      <Button
        key={link.startIndex}
        label={t('conversation.actions.openLink', { destination: getLinkDestination(link) })}
        variant="tinted"
        icon={ExternalLink}
        maxFontScale={MAX_FONT_SCALE}
        onPress={() => {
          onPress();
          openLink(link);
        }}
      />
    ));
}
