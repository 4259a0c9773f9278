import { Box, Button, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCount, formatPercent } from '../../locales/format';
import { useLocale } from '../../locales/use-locale';
import { Section } from '../../ui/page';
import classes from './dashboard.module.css';
import type { Point } from './series';

const COLLAPSED_ROW_COUNT = 7;

/** A bar chart built as a table, so that it reads the same with a screen reader. */
export function RankingChart({ title, points }: { title: string; points: Point[] }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const [isExpanded, setExpanded] = useState(false);
  const ranked = points
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count);
  const total = ranked.reduce((sum, { count }) => sum + count, 0);
  const maxCount = Math.max(...ranked.map(({ count }) => count));
  const toggle = ranked.length > COLLAPSED_ROW_COUNT && (
    <Button variant="subtle" size="compact-xs" onClick={() => setExpanded(!isExpanded)}>
      {isExpanded ? t('dashboard.showFewer') : t('dashboard.showAll', { total: ranked.length })}
    </Button>
  );
  return (
    <Section title={title} actions={toggle}>
      {total === 0 && <Text c="dimmed">{t('dashboard.noData')}</Text>}
      <table className={classes.ranking} aria-label={title}>
        <tbody>
          {(isExpanded ? ranked : ranked.slice(0, COLLAPSED_ROW_COUNT)).map(({ label, count }) => (
            <tr key={label}>
              <th scope="row">{label}</th>
              <td className={classes.track} aria-hidden>
                <Box w={`${(100 * count) / maxCount}%`} miw={2} h={12} bg="accent" />
              </td>
              <td>
                <b>{formatCount(count, locale)}</b>
              </td>
              <td className={classes.share}>{formatPercent(count / total, locale)}</td>
            </tr>
          ))}
        </tbody>
      </table>
    </Section>
  );
}
