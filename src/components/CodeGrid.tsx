import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '@/theme';

import { AppText } from './AppText';

/** Window width that one column of five characters needs at the default text size. */
const COLUMN_WIDTH = 88;
const MIN_COLUMN_COUNT = 2;
const MAX_COLUMN_COUNT = 4;

export function splitIntoGroups(code: string, groupLength: number): string[] {
  return code.match(new RegExp(`.{1,${groupLength}}`, 'g')) ?? [];
}

interface CodeGridProps {
  code: string;
  /** At most 5. */
  groupLength: number;
  testID?: string;
}

/** A long code in aligned groups of characters, for reading aloud and comparing. */
export function CodeGrid({ code, groupLength, testID }: CodeGridProps): ReactNode {
  const { fontScale } = useTheme();
  const { width } = useWindowDimensions();
  const fittingColumnCount = Math.floor(width / (COLUMN_WIDTH * fontScale));
  const columnCount = Math.min(Math.max(fittingColumnCount, MIN_COLUMN_COUNT), MAX_COLUMN_COUNT);
  return (
    <View accessible testID={testID} style={styles.grid}>
      {splitIntoGroups(code, groupLength).map((group, index) => (
        <AppText
          key={index}
          variant="code"
          isCentered
          style={[styles.group, { width: `${Math.floor(100 / columnCount)}%` }]}
        >
          {group}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  group: { fontVariant: ['tabular-nums'] },
});
