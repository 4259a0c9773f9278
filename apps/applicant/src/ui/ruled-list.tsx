import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from './theme';

interface RuledListProps extends PropsWithChildren {
  /** Adds a rule above the first child and under the last. */
  isEnclosed?: boolean;
}

/** Divides its children with hairline rules. */
export function RuledList({ isEnclosed, children }: RuledListProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="list" style={isEnclosed && styles.enclosed}>
      {Children.map(Children.toArray(children), (child, index) => (
        <View role="listitem" style={index > 0 && styles.ruled}>
          {child}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  enclosed: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.divider },
  ruled: { borderTopWidth: 1, borderColor: colors.divider },
}));
