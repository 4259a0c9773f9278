import { Anchor } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useLocation } from 'react-router';
import { useQuery } from '../../data/use-query';
import { Band } from '../../ui/band';
import { QueryView } from '../../ui/query-view';
import { EntryLayout } from './entry-layout';
import { InvitationForm } from './invitation-form';

export function InvitationPage(): ReactNode {
  const { t } = useTranslation();
  // Browsers never send the fragment, so the token stays out of every log.
  const token = useLocation().hash.slice(1);
  const query = useQuery('POST /staff/invitation/open', { body: { token } });
  const isUnusable = query.failure?.code === 'not_found' || query.failure?.code === 'invalid';
  return (
    <EntryLayout title={t('invitation.title')} width={880}>
      {isUnusable ? (
        <Band tone="danger" role="alert" title={t('invitation.unusable')}>
          {t('invitation.unusableHint')}
          <Anchor component={Link} to="/">
            {t('signIn.submit')}
          </Anchor>
        </Band>
      ) : (
        <QueryView query={query}>
          {(invitation) => <InvitationForm token={token} invitation={invitation} />}
        </QueryView>
      )}
    </EntryLayout>
  );
}
