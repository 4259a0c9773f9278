import { Button, Group, Text } from '@mantine/core';
import type { Notice } from '@voter/contract';
import { canResendNotice } from '@voter/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMutation } from '../../../data/use-mutation';
import { formatTimestamp } from '../../../locales/format';
import { useLocale } from '../../../locales/use-locale';
import { FailureBand } from '../../../ui/failure-band';
import { notifySuccess } from '../../../ui/notify';
import { Section } from '../../../ui/page';
import { useOpenCase } from '../case-context';
import { Timeline } from './timeline';

export function NoticeList(): ReactNode {
  const { t } = useTranslation();
  const { request, query } = useOpenCase();
  const { applicant, notices } = request;
  const description = applicant
    ? t('notices.recipient', {
        email: applicant.email,
        language: t(`common.languages.${applicant.locale}`),
      })
    : t('notices.accountErased');
  const refreshButton = (
    <Button variant="subtle" size="compact-sm" onClick={() => void query.reload()}>
      {t('notices.refresh')}
    </Button>
  );
  return (
    <Section title={t('notices.title')} description={description} actions={refreshButton}>
      <Timeline
        entries={notices.map((notice) => ({
          at: notice.createdAt,
          title: t(`notices.kinds.${notice.kind}`),
          details: <NoticeDetails notice={notice} />,
        }))}
      />
    </Section>
  );
}

function NoticeDetails({ notice }: { notice: Notice }): ReactNode {
  const { t } = useTranslation();
  const { request, query } = useOpenCase();
  const mutation = useMutation();

  async function resendNotice(): Promise<void> {
    const result = await mutation.send('POST /review/requests/:id/resend', {
      params: { id: request.id },
      body: { noticeId: notice.id },
    });
    if (!result.ok) return;
    query.replace(result.value);
    notifySuccess(t('notices.resent'));
  }

  return (
    <>
      <Group justify="space-between" wrap="nowrap">
        <div>
          <DeliveryLine notice={notice} channel="email" />
          <DeliveryLine notice={notice} channel="push" />
        </div>
        {request.applicant && canResendNotice(notice.kind, request) && (
          <Button
            variant="default"
            size="xs"
            flex="none"
            loading={mutation.isPending}
            onClick={() => void resendNotice()}
          >
            {t('notices.resend')}
          </Button>
        )}
      </Group>
      <FailureBand failure={mutation.failure} />
    </>
  );
}

function DeliveryLine({
  notice,
  channel,
}: {
  notice: Notice;
  channel: 'email' | 'push';
}): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { outcome, at } = notice[channel];
  const hasFailed = outcome === 'failed';
  return (
    <Text fz={13} c={hasFailed ? 'danger' : 'dimmed'} fw={hasFailed ? 700 : undefined}>
      {t(`notices.channels.${channel}`)}: {t(`notices.outcomes.${outcome}`)}
      {at && outcome !== 'skipped' && ` · ${formatTimestamp(at, locale)}`}
    </Text>
  );
}
