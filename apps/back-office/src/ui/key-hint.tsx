import type { ReactNode } from 'react';
import classes from './key-hint.module.css';

/** Hidden from screen readers, so that it stays out of its control's name. */
export function KeyHint({ keys }: { keys: string }): ReactNode {
  return (
    <kbd className={classes.key} aria-hidden>
      {keys}
    </kbd>
  );
}
