import { describeTarget, listOpenObservations, listUnanswered, tidyNote } from '@voter/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestActionGuard, type RequestActionProps } from '../../components/request-action-guard';
import { useCorrection } from '../../data';
import { CorrectionFooter } from '../../forms/correction-footer';
import { CorrectionForm } from '../../forms/correction-form';
import { useLanguage } from '../../locales/use-language';
import type { ScreenProps } from '../../navigation/routes';
import { Screen } from '../../ui/screen';
import { ObservedTarget } from './observed-target';

export function ObservationsScreen({ route }: ScreenProps<'Observations'>): ReactNode {
  return <RequestActionGuard id={route.params.id} action="respond" component={ResponseForm} />;
}

function ResponseForm({ request, showDetail }: RequestActionProps): ReactNode {
  const { t } = useTranslation('corrections', { keyPrefix: 'observations' });
  const observations = listOpenObservations(request.observations);
  const targets = [...new Set(observations.map(({ target }) => target))];
  return (
    <CorrectionForm request={request}>
      <Screen
        title={t('title')}
        introduction={t('introduction')}
        footer={<ResponseFooter request={request} showDetail={showDetail} />}
      >
        {targets.map((target) => (
          <ObservedTarget
            key={target}
            request={request}
            target={target}
            observations={observations.filter((observation) => observation.target === target)}
          />
        ))}
      </Screen>
    </CorrectionForm>
  );
}

function ResponseFooter({ request, showDetail }: RequestActionProps): ReactNode {
  const { t } = useTranslation('corrections', { keyPrefix: 'observations' });
  const locale = useLanguage();
  const { changedTargets, replies, sendResponses } = useCorrection(request);
  const unanswered = listUnanswered(request.observations, {
    changedTargets,
    replies: Object.entries(replies).map(([observationId, reply]) => ({
      observationId,
      reply: tidyNote(reply),
    })),
  });
  return (
    <CorrectionFooter
      label={t('send')}
      missingItems={unanswered.map(({ target }) =>
        describeTarget(target, request.modality, locale),
      )}
      send={sendResponses}
      onSent={showDetail}
    />
  );
}
