import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, spacing, touchTargets } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { RowGroup } from './RowGroup';
import { Touchable } from './Touchable';

interface RadioOption<Value> {
  value: Value;
  title: string;
  /** A decoration that previews the option. */
  preview?: ReactNode;
}

interface RadioGroupProps<Value> {
  label: string;
  options: RadioOption<NoInfer<Value>>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** Rows of which exactly one is selected. */
export function RadioGroup<Value extends string | undefined>({
  label,
  options,
  selectedValue,
  onSelect,
}: RadioGroupProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label}>
      <RowGroup>
        {options.map(({ value, title, preview }) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={value ?? title}
              role="radio"
              aria-label={title}
              aria-checked={isSelected}
              onPress={() => onSelect(value)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <Icon
                glyph={isSelected ? CircleCheck : Circle}
                color={isSelected ? 'primary' : 'inputOutline'}
              />
              <AppText variant={isSelected ? 'bodyStrong' : 'body'} style={styles.title}>
                {title}
              </AppText>
              {preview}
            </Touchable>
          );
        })}
      </RowGroup>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: touchTargets.regular,
    padding: spacing.md,
  },
  selectedOption: { backgroundColor: colors.surfaceTint },
  title: { flex: 1 },
}));
