import { wording } from '@voter/rules';
import type { ReactNode } from 'react';
import { useLocale } from '../locales/use-locale';
import { BallotMark } from './ballot-mark';
import classes from './masthead.module.css';

export function Masthead({ children }: { children: ReactNode }): ReactNode {
  const locale = useLocale();
  return (
    <header className={classes.masthead}>
      <div className={classes.row}>
        <span className={classes.brand}>
          <BallotMark />
          {wording[locale].productName}
        </span>
        {children}
      </div>
    </header>
  );
}
