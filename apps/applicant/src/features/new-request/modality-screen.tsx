import type { Election } from '@voter/contract';
import {
  MEXICO,
  formatInstant,
  getWindowState,
  isAbroad,
  listOpenModalities,
  modalities,
  wording,
  type Modality,
} from '@voter/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Helplines } from '../../components/official-channels';
import { ElectionPlaceholder } from '../../components/query-states';
import { useHasActiveRequest } from '../../components/use-has-active-request';
import { useDraftActions, useDraftValue, useElection, useNow } from '../../data';
import { formatDay } from '../../locales/format-day';
import { useLanguage } from '../../locales/use-language';
import { GuardedButton } from '../../ui/guarded-button';
import { InlineMessage } from '../../ui/inline-message';
import { Notice } from '../../ui/notice';
import { RadioGroup } from '../../ui/radio-group';
import { Text } from '../../ui/text';
import { StepScreen } from './wizard/step-screen';
import { useStepNavigation } from './wizard/use-step-navigation';
import { useWizardExit } from './wizard/use-wizard-exit';

export function ModalityScreen(): ReactNode {
  const { t } = useTranslation('newRequest');
  const election = useElection().data;
  const hasDraft = useDraftValue((draft) => draft !== null);
  // A URL or the browser's history must not start a draft that could never be submitted.
  useWizardExit(useHasActiveRequest() && !hasDraft);
  if (election) return <ModalityChoice election={election} />;
  return (
    <StepScreen title={t('modality.title')}>
      <ElectionPlaceholder />
    </StepScreen>
  );
}

function ModalityChoice({ election }: { election: Election }): ReactNode {
  const { t } = useTranslation(['newRequest', 'common']);
  const locale = useLanguage();
  const { goForward } = useStepNavigation();
  const { startDraft, saveField } = useDraftActions();
  const draftModality = useDraftValue((draft) => draft?.modality);
  const openModalities = listOpenModalities(election, useNow());
  const [choice, setChoice] = useState<Modality>();
  const selected = openModalities.find((modality) => modality === (choice ?? draftModality));
  const closesAt = selected && election.windows[selected]?.closesAt;

  const saveAndContinue = (): void => {
    if (!selected) return;
    startDraft(selected);
    setChoice(undefined);
    // Mexico is the only residence that the early vote allows, and the one that the others exclude.
    if (!isAbroad(selected)) saveField('person.residenceCountry', MEXICO);
    else if (draftModality && !isAbroad(draftModality)) saveField('person.residenceCountry', '');
    goForward();
  };

  const footer = (
    <>
      {closesAt ? (
        <InlineMessage
          icon="clock"
          text={t('modality.deadline', { deadline: formatInstant(closesAt, locale) })}
        />
      ) : null}
      <GuardedButton
        label={t('common:next')}
        blockedReason={selected ? undefined : t('modality.missing')}
        onPress={saveAndContinue}
      />
    </>
  );

  return (
    <StepScreen title={t('modality.title')} footer={openModalities.length > 0 && footer}>
      {openModalities.length === 0 && (
        <Notice tone="warning" title={t('modality.noneOpen')}>
          <Helplines election={election} />
        </Notice>
      )}
      <RadioGroup
        label={t('modality.title')}
        isLabelHidden
        value={selected}
        onChange={setChoice}
        options={modalities.map((modality) => ({
          value: modality,
          label: wording[locale].modalities[modality],
          description: t(`modality.descriptions.${modality}`),
          detail: <WindowDates election={election} modality={modality} />,
          isDisabled: !openModalities.includes(modality),
        }))}
      />
    </StepScreen>
  );
}

function WindowDates({
  election,
  modality,
}: {
  election: Election;
  modality: Modality;
}): ReactNode {
  const { t } = useTranslation('newRequest');
  const locale = useLanguage();
  const state = getWindowState(election, modality, useNow());
  const window = election.windows[modality];
  const opensOn = window ? formatDay(window.opensAt, locale) : '';
  // A deadline is exclusive, so a window that closes at midnight ends on the day before.
  const closesOn = window ? formatDay(Date.parse(window.closesAt) - 1, locale) : '';
  return (
    <Text variant={state === 'open' ? 'hint' : 'caption'} color="mutedText">
      {t(`modality.window.${state}`, { opensOn, closesOn })}
    </Text>
  );
}
