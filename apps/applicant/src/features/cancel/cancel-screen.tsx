import {
  listCancelReasons,
  MAX_NOTE_LENGTH,
  tidyFolio,
  wording,
  type CancelReason,
} from '@voter/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureNotice } from '../../components/failure-notice';
import { RequestActionGuard, type RequestActionProps } from '../../components/request-action-guard';
import { useAction } from '../../components/use-action';
import { useRequestActions } from '../../data';
import { useLanguage } from '../../locales/use-language';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { GuardedButton } from '../../ui/guarded-button';
import { RadioGroup } from '../../ui/radio-group';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { HelplineOffer } from './helpline-offer';
import { NewRequestAvailability } from './new-request-availability';

export function CancelScreen({ route }: ScreenProps<'CancelRequest'>): ReactNode {
  return <RequestActionGuard id={route.params.id} action="cancel" component={CancelForm} />;
}

function CancelForm({ request, showDetail }: RequestActionProps): ReactNode {
  const { t } = useTranslation(['cancel', 'common']);
  const { cancelReasons } = wording[useLanguage()];
  const [reason, setReason] = useState<CancelReason | null>(null);
  const [details, setDetails] = useState('');
  const [typedFolio, setTypedFolio] = useState('');
  const { cancelRequest } = useRequestActions(request);
  const { run, isBusy, failureCode } = useAction(cancelRequest, showDetail);

  const { folio } = request;
  const confirmation = tidyFolio(typedFolio);
  const isFolioWrong = confirmation !== folio && confirmation.length >= folio.length;
  const missingItems = [
    ...(reason ? [] : [t('reasonName')]),
    ...(confirmation === folio ? [] : [t('common:folio.label')]),
  ];

  const footer = (
    <>
      {failureCode && <FailureNotice code={failureCode} />}
      <GuardedButton
        variant="danger"
        label={t('confirm')}
        missingItems={missingItems}
        isBusy={isBusy}
        onPress={() => reason && run({ reason, details })}
      />
      <Button variant="secondary" label={t('keep')} onPress={showDetail} />
    </>
  );

  return (
    <Screen title={t('title')} footer={footer}>
      <NewRequestAvailability />
      <Text>{t('consequences')}</Text>
      <RadioGroup
        label={t('reason')}
        options={listCancelReasons(request.modality).map((value) => ({
          value,
          label: cancelReasons[value],
        }))}
        value={reason}
        onChange={setReason}
      />
      {(reason === 'wrong_data' || reason === 'returning_to_mexico') && <HelplineOffer />}
      <TextField
        label={t('details')}
        multiline
        maxLength={MAX_NOTE_LENGTH}
        value={details}
        onChangeText={setDetails}
      />
      <TextField
        label={t('folio.label')}
        hint={t('folio.hint', { folio })}
        error={isFolioWrong ? t('folio.error') : undefined}
        isCode
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        value={typedFolio}
        onChangeText={setTypedFolio}
      />
    </Screen>
  );
}
