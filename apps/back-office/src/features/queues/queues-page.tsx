import { claimableQueueNames, queueNames, type QueueName } from '@voter/contract';
import { isOneOf } from '@voter/rules';
import { Inbox } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useSearchParams } from 'react-router';
import { usePolledQuery } from '../../data/use-query';
import { formatCount } from '../../locales/format';
import { useLocale } from '../../locales/use-locale';
import { CaseTable } from '../../ui/case-table';
import { EmptyState } from '../../ui/empty-state';
import { Page, Section } from '../../ui/page';
import { PagedList } from '../../ui/paged-list';
import { NextCaseButton } from './next-case-button';
import classes from './queues-page.module.css';

export function QueuesPage(): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const [searchParams] = useSearchParams();
  const requestedQueue = searchParams.get('queue');
  const queue = isOneOf(queueNames, requestedQueue) ? requestedQueue : 'new';
  const { data: counts } = usePolledQuery('GET /review/queues');
  return (
    <Page
      title={t('navigation.queues')}
      description={t('queues.description')}
      actions={<NextCaseButton />}
    >
      <nav className={classes.queues} aria-label={t('navigation.queues')}>
        {queueNames.map((name) => (
          <Link
            key={name}
            to={`?queue=${name}`}
            className={classes.queue}
            aria-current={name === queue ? 'page' : undefined}
          >
            {t(`queues.names.${name}`)}
            <span className={classes.count}>
              {counts ? formatCount(counts[name], locale) : '–'}
            </span>
          </Link>
        ))}
      </nav>
      <QueueList key={queue} queue={queue} />
    </Page>
  );
}

function QueueList({ queue }: { queue: QueueName }): ReactNode {
  const { t } = useTranslation();
  const [cursors, setCursors] = useState<string[]>([]);
  const query = usePolledQuery('GET /review/queues/:queue', {
    params: { queue },
    query: { cursor: cursors.at(-1) },
  });
  const title = t(`queues.descriptions.${queue}`);
  const isClaimable = isOneOf(claimableQueueNames, queue);
  return (
    <Section title={title} actions={isClaimable && <NextCaseButton queue={queue} />}>
      <PagedList
        query={query}
        cursors={cursors}
        onCursorsChange={setCursors}
        emptyState={
          <EmptyState icon={Inbox} title={t('queues.empty')} hint={t('queues.emptyHint')} />
        }
      >
        {(cases) => <CaseTable label={title} cases={cases} />}
      </PagedList>
    </Section>
  );
}
