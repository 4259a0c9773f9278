import type { ReactNode } from 'react';
import { formatTimestamp } from '../../../locales/format';
import { useLocale } from '../../../locales/use-locale';
import classes from './timeline.module.css';

export interface TimelineEntry {
  at: string;
  title: ReactNode;
  details?: ReactNode;
}

/** Shows the newest entry first. Of simultaneous entries, the last one given is the newest. */
export function Timeline({ entries }: { entries: TimelineEntry[] }): ReactNode {
  const locale = useLocale();
  const items = entries
    .toSorted((first, second) => Date.parse(first.at) - Date.parse(second.at))
    .map(({ at, title, details }, index) => (
      <li key={index} className={classes.entry}>
        <div className={classes.heading}>
          <strong>{title}</strong>
          <time dateTime={at}>{formatTimestamp(at, locale)}</time>
        </div>
        {details}
      </li>
    ));
  return <ol className={classes.timeline}>{items.toReversed()}</ol>;
}
