import type { Dashboard } from '@voter/contract';
import { HOUR_MS } from '@voter/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCount, formatDuration } from '../../locales/format';
import { useLocale } from '../../locales/use-locale';
import classes from './dashboard.module.css';

export function KeyFigures({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { oldestSubmittedAt } = dashboard.backlog;
  const { meanHours } = dashboard.timeToDecision;
  const figures = [
    { label: t('dashboard.total'), value: formatCount(dashboard.total, locale) },
    { label: t('dashboard.backlog'), value: formatCount(dashboard.backlog.count, locale) },
    {
      label: t('dashboard.oldest'),
      value:
        oldestSubmittedAt &&
        formatDuration(Date.parse(dashboard.computedAt) - Date.parse(oldestSubmittedAt), locale),
    },
    {
      label: t('dashboard.meanTime'),
      value: meanHours === null ? null : formatDuration(meanHours * HOUR_MS, locale),
    },
  ];
  return (
    <dl className={classes.figures}>
      {figures.map(({ label, value }) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>{value ?? '—'}</dd>
        </div>
      ))}
    </dl>
  );
}
