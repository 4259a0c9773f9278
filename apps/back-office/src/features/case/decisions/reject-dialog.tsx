import { Radio, Stack, Text, Textarea } from '@mantine/core';
import { MAX_NOTE_LENGTH, tidyNote, wording } from '@voter/rules';
import { fail } from '@voter/client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { callService } from '../../../data/api';
import { useRetainedState } from '../../../data/use-retained-state';
import { useLocale } from '../../../locales/use-locale';
import { useOpenCase } from '../case-context';
import { ReasonPreview } from '../reason-preview';
import { ActionDialog, type ActionControls } from './action-dialog';
import { PreviewSection } from './preview-section';
import type { SendAction } from './use-case-action';

/** Rejects a request under review, or revokes an accepted one. */
export function RejectDialog(controls: ActionControls): ReactNode {
  const { t } = useTranslation();
  const { reasons } = wording[useLocale()];
  const { request } = useOpenCase();
  const [draft, setDraft] = useRetainedState(`rejection:${request.id}`, { reason: '', note: '' });
  const reasonCode = request.rejectionReasons.find((code) => code === draft.reason);
  const note = tidyNote(draft.note);

  const sendRejection: SendAction = async (params, version) => {
    if (!reasonCode) return fail('invalid');
    const route = controls.action === 'revoke' ? 'revoke' : 'reject';
    return callService(`POST /review/requests/:id/${route}`, {
      params,
      body: { version, reasonCode, note },
    });
  };

  return (
    <ActionDialog
      {...controls}
      width={620}
      isDestructive
      isConfirmDisabled={!reasonCode}
      send={sendRejection}
    >
      <Radio.Group
        label={t('decisions.reason')}
        description={t('decisions.reject.reasonHint')}
        value={draft.reason}
        onChange={(reason) => setDraft({ ...draft, reason })}
      >
        <Stack gap="xs" mt="xs">
          {request.rejectionReasons.map((code) => (
            <Radio key={code} value={code} label={reasons[code].title} />
          ))}
        </Stack>
      </Radio.Group>
      <Textarea
        label={t('decisions.message')}
        rows={2}
        maxLength={MAX_NOTE_LENGTH}
        value={draft.note}
        onChange={(event) => setDraft({ ...draft, note: event.currentTarget.value })}
      />
      {reasonCode && (
        <PreviewSection>
          <ReasonPreview reasonCode={reasonCode} note={note} />
        </PreviewSection>
      )}
      <Text fw={700}>{t('decisions.reject.effect', { name: request.card.fullName })}</Text>
    </ActionDialog>
  );
}
