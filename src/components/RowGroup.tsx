import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, spacing } from '@/theme';

import { Card } from './Card';

interface RowGroupProps {
  children: ReactNode;
}

/** A card with a divider between each two of its children. */
export function RowGroup({ children }: RowGroupProps): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  group: { padding: 0, overflow: 'hidden' },
  divider: { height: 1, marginHorizontal: spacing.md, backgroundColor: colors.outline },
}));
