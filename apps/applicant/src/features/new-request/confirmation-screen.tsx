import { MIN_DUE_DAYS, formatInstant } from '@voter/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FolioCertificate } from '../../components/folio-certificate';
import { QueryPlaceholder } from '../../components/query-states';
import { useAction } from '../../components/use-action';
import { usePush, useRequest, useSubmission } from '../../data';
import { useLanguage } from '../../locales/use-language';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { Band } from '../../ui/frames';
import { Icon } from '../../ui/icon';
import { InlineMessage } from '../../ui/inline-message';
import { Column } from '../../ui/layout';
import { NumberedRow } from '../../ui/list-rows';
import { RuledList } from '../../ui/ruled-list';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';

const nextSteps = ['review', 'fix', 'result'] as const;

export function ConfirmationScreen({ navigation, route }: ScreenProps<'Confirmation'>): ReactNode {
  const { t } = useTranslation(['newRequest', 'common']);
  const locale = useLanguage();
  const { id } = route.params;
  const query = useRequest(id);
  const { lastSubmission } = useSubmission();
  const folio = lastSubmission?.id === id ? lastSubmission.folio : query.data?.folio;

  if (!folio) {
    return (
      <Screen title={t('common:folio.label')}>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }
  return (
    <Screen
      overline={<Icon name="success" color="success" size={48} />}
      title={t('confirmation.title')}
      introduction={t('confirmation.introduction')}
      footer={
        <Button
          label={t('confirmation.viewRequest')}
          onPress={() => navigation.replace('RequestDetail', { id })}
        />
      }
    >
      <Column gap="sm">
        <FolioCertificate folio={folio} />
        {query.data && (
          <Text variant="hint">
            {t('confirmation.receivedAt', { time: formatInstant(query.data.submittedAt, locale) })}
          </Text>
        )}
      </Column>
      <Section title={t('confirmation.nextSteps.title')}>
        <RuledList>
          {nextSteps.map((step, index) => (
            <NumberedRow
              key={step}
              number={index + 1}
              title={t(`confirmation.nextSteps.${step}.title`)}
              description={t(`confirmation.nextSteps.${step}.description`, {
                dayCount: MIN_DUE_DAYS,
              })}
            />
          ))}
        </RuledList>
      </Section>
      <PushOffer />
    </Screen>
  );
}

/** Asks for the permission at the first moment when there is something to notify about. */
function PushOffer(): ReactNode {
  const { t } = useTranslation('newRequest');
  const { state, enablePush } = usePush();
  const { run, isBusy, failureCode } = useAction(enablePush);

  if (state === 'unavailable') return null;
  if (state === 'on')
    return <InlineMessage tone="success" icon="bell" text={t('confirmation.push.enabled')} />;
  if (state === 'denied' || failureCode)
    return <InlineMessage tone="info" icon="mail" text={t('confirmation.push.refused')} />;
  return (
    <Band>
      <Text>{t('confirmation.push.reason')}</Text>
      <Button
        variant="secondary"
        icon="bell"
        label={t('confirmation.push.enable')}
        isBusy={isBusy}
        onPress={run}
      />
    </Band>
  );
}
