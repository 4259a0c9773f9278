import '@mantine/charts/styles.layer.css';
import { BarChart } from '@mantine/charts';
import { Box, Button } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCount } from '../../locales/format';
import { useLocale } from '../../locales/use-locale';
import { DataTable } from '../../ui/data-table';
import { Section } from '../../ui/page';
import type { Point } from './series';

const CHART_HEIGHT = 170;

interface ColumnChartProps {
  title: string;
  categoryLabel: string;
  points: Point[];
}

export function ColumnChart({ title, categoryLabel, points }: ColumnChartProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const [isTable, setTable] = useState(false);
  const countLabel = t('dashboard.requests');
  const toggle = (
    <Button variant="subtle" size="compact-xs" onClick={() => setTable(!isTable)}>
      {t(isTable ? 'dashboard.showChart' : 'dashboard.showTable')}
    </Button>
  );
  return (
    <Section title={title} actions={toggle}>
      {isTable ? (
        <Box h={CHART_HEIGHT} tabIndex={0} style={{ overflowY: 'auto' }}>
          <DataTable
            label={title}
            rows={points}
            getRowKey={(point) => points.indexOf(point)}
            columns={[
              { title: categoryLabel, render: (point) => point.label },
              {
                title: countLabel,
                align: 'right',
                render: (point) => formatCount(point.count, locale),
              },
            ]}
          />
        </Box>
      ) : (
        <BarChart
          h={CHART_HEIGHT}
          data={points}
          dataKey="label"
          series={[{ name: 'count', label: countLabel, color: 'var(--accent)' }]}
          valueFormatter={(count) => formatCount(count, locale)}
          barChartProps={{ title, margin: { top: 8 } }}
          xAxisProps={{ minTickGap: 16 }}
          yAxisProps={{ allowDecimals: false, width: 48 }}
          maxBarWidth={48}
          tickLine="none"
          strokeDasharray="0"
          gridColor="var(--divider)"
          textColor="var(--muted-text)"
          style={{ '--chart-cursor-fill': 'var(--surface)' }}
        />
      )}
    </Section>
  );
}
