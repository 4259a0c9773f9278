import { useNavigation } from '@react-navigation/native';
import { MINUTE_MS, formatInstant, getWindowState, wording, type Modality } from '@voter/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraftActions, useDraftValue, useElection, useNow } from '../../data';
import { formatDay } from '../../locales/format-day';
import { useLanguage } from '../../locales/use-language';
import { getResumeRoute } from '../../navigation/wizard-routes';
import type { Navigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { DraftFrame } from '../../ui/frames';
import { InlineMessage } from '../../ui/inline-message';
import { Column } from '../../ui/layout';
import { StatusStamp } from '../../ui/status-stamp';
import { Text } from '../../ui/text';

export function DraftSummary(): ReactNode {
  const { t } = useTranslation('home');
  const locale = useLanguage();
  const navigation = useNavigation<Navigation>();
  const modality = useDraftValue((draft) => draft?.modality);
  const resumeRoute = useDraftValue((draft) => draft && getResumeRoute(draft));
  const isSubmissionPending = useDraftValue((draft) => draft?.isSubmissionPending);
  // Whole minutes, so that typing in a step does not render this covered screen.
  const updatedMinute = useDraftValue(
    (draft) => draft && Math.floor(Date.parse(draft.updatedAt) / MINUTE_MS),
  );
  if (!modality || !resumeRoute || !updatedMinute) return null;
  return (
    <DraftFrame>
      <StatusStamp status="draft" />
      <Text variant="heading" headingLevel={2}>
        {wording[locale].modalities[modality]}
      </Text>
      {isSubmissionPending ? (
        <InlineMessage tone="info" icon="clock" text={t('draft.checking')} />
      ) : (
        <>
          <DraftDeadline modality={modality} />
          <InlineMessage icon="smartphone" text={t('draft.notSent')} />
        </>
      )}
      <Text variant="hint">
        {t('lastUpdate', { date: formatDay(updatedMinute * MINUTE_MS, locale) })}
      </Text>
      <Column gap="xs">
        <Button label={t('draft.continue')} onPress={() => navigation.navigate(resumeRoute)} />
        {!isSubmissionPending && <DeleteDraftButton />}
      </Column>
    </DraftFrame>
  );
}

function DraftDeadline({ modality }: { modality: Modality }): ReactNode {
  const { t } = useTranslation('home');
  const locale = useLanguage();
  const now = useNow();
  const election = useElection().data;
  if (!election) return null;
  const closesAt = election.windows[modality]?.closesAt;
  if (!closesAt || getWindowState(election, modality, now) !== 'open') {
    return <InlineMessage tone="warning" text={t('draft.closed')} />;
  }
  return <Text>{t('draft.submitBy', { deadline: formatInstant(closesAt, locale) })}</Text>;
}

function DeleteDraftButton(): ReactNode {
  const { t } = useTranslation('home');
  const { deleteDraft } = useDraftActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = (): void => setIsConfirming(false);
  return (
    <>
      <Button
        variant="link"
        icon="trash"
        label={t('draft.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={t('draft.deleteTitle')}
          message={t('draft.deleteMessage')}
          onClose={closeDialog}
        >
          <Button variant="secondary" label={t('draft.keep')} onPress={closeDialog} />
          <Button variant="danger" label={t('draft.confirmDelete')} onPress={deleteDraft} />
        </Dialog>
      )}
    </>
  );
}
