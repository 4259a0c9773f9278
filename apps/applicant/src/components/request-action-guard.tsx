import { useNavigation } from '@react-navigation/native';
import type { VoterRequest } from '@voter/contract';
import { checkApplicantAction, type ApplicantAction } from '@voter/rules';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow, useRequest } from '../data';
import type { Navigation } from '../navigation/routes';
import { Button } from '../ui/button';
import { Screen } from '../ui/screen';
import { StatusStamp } from '../ui/status-stamp';
import { QueryPlaceholder, StaleDataNotice } from './query-states';

export interface RequestActionProps {
  request: VoterRequest;
  showDetail: () => void;
}

interface RequestActionGuardProps {
  id: string;
  action: ApplicantAction;
  component: ComponentType<RequestActionProps>;
}

/** Shows `component` while the request allows `action`. An old link can arrive when it does not. */
export function RequestActionGuard({
  id,
  action,
  component: Component,
}: RequestActionGuardProps): ReactNode {
  const { t } = useTranslation('requestDetail');
  const navigation = useNavigation<Navigation>();
  const query = useRequest(id);
  const now = useNow();
  const request = query.data;
  const refusal = request && checkApplicantAction(action, { request, election: request, now });
  const showDetail = (): void => navigation.popTo('RequestDetail', { id });

  if (!request || (refusal && query.isRefreshing)) {
    return (
      <Screen title={t(`actions.${action}`)}>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }
  if (refusal) {
    return (
      <Screen
        overline={<StatusStamp status={request.status} />}
        title={t(`actions.${action}`)}
        introduction={t(`unavailable.${refusal}`)}
        footer={<Button label={t('viewRequest')} onPress={showDetail} />}
      >
        <StaleDataNotice query={query} />
      </Screen>
    );
  }
  return <Component key={id} request={request} showDetail={showDetail} />;
}
