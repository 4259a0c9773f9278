import { Mark, SimpleGrid, Text } from '@mantine/core';
import { isCodeField, type FieldPath, type FieldValue } from '@voter/rules';
import type { ReactNode } from 'react';
import { useLocale } from '../../../locales/use-locale';
import { formatField } from '../format-field';
import { splitAtDifference } from './split-at-difference';

interface LabelledValue {
  label: string;
  value: FieldValue;
}

interface ValueComparisonProps {
  path: FieldPath;
  left: LabelledValue;
  right: LabelledValue;
}

/** Two values of one field side by side, with the part that differs marked. */
export function ValueComparison({ path, left, right }: ValueComparisonProps): ReactNode {
  const locale = useLocale();

  function renderSide(side: LabelledValue, otherSide: LabelledValue): ReactNode {
    const [prefix, difference, suffix] = splitAtDifference(
      formatField(path, side.value, locale),
      formatField(path, otherSide.value, locale),
    );
    return (
      <div>
        <Text component="dt" size="xs" c="dimmed">
          {side.label}
        </Text>
        <Text component="dd" ff={isCodeField(path) ? 'monospace' : undefined}>
          {prefix}
          <Mark bg="var(--text)" c="var(--background)" fw={700}>
            {difference}
          </Mark>
          {suffix}
        </Text>
      </div>
    );
  }

  return (
    <SimpleGrid component="dl" cols={2} spacing="xs" w="100%" m={0}>
      {renderSide(left, right)}
      {renderSide(right, left)}
    </SimpleGrid>
  );
}
