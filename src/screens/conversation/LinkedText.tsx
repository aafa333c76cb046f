import { Fragment, type ReactNode, useMemo } from 'react';
import { StyleSheet, Text } from 'react-native';

import { AppText } from '@/components';
import { findLinks } from '@/models/links';
import type { ColorName } from '@/theme';

import { useOpenLink } from './useOpenLink';

interface LinkedTextProps {
  text: string;
  color: ColorName;
  /** A link receives its touches instead of the bubble, so it needs the bubble's handler. */
  onLongPress: () => void;
}

/**
 * The text or caption of a message, with its links underlined and tappable. They have no role,
 * because the bubble is one button. Screen readers and keyboards reach them through `LinkButtons`.
 */
export function LinkedText({ text, color, onLongPress }: LinkedTextProps): ReactNode {
  const openLink = useOpenLink();
  const links = useMemo(() => findLinks(text), [text]);
  return (
    <AppText color={color}>
      {links.map((link, index) => (
        <Fragment key={link.startIndex}>
          {text.slice(links[index - 1]?.endIndex, link.startIndex)}
          <Text onPress={() => openLink(link)} onLongPress={onLongPress} style={styles.link}>
            {link.text}
          </Text>
        </Fragment>
      ))}
      {text.slice(links.at(-1)?.endIndex)}
    </AppText>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
