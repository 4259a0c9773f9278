import { fail } from '@voter/client';
import {
  MINUTE_MS,
  formatInstant,
  getAnswerDeadline,
  getDefaultDueAt,
  getEarliestDueAt,
} from '@voter/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { callService } from '../../../data/api';
import { useLocale } from '../../../locales/use-locale';
import { useOpenCase } from '../case-context';
import { DeadlinePreview } from '../reason-preview';
import { ActionDialog, type ActionControls } from './action-dialog';
import { getLocalDate, resolveDeadline } from './deadline';
import { DeadlineInput } from './deadline-input';
import { PreviewSection } from './preview-section';
import type { SendAction } from './use-case-action';

export function ExtendDialog(controls: ActionControls): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { request, timeZone } = useOpenCase();
  const now = new Date(request.serverTime);
  const currentDueAt = getAnswerDeadline(request.observations) ?? request.serverTime;

  function getExtensionDate(instant: Date): string {
    const time = Math.max(instant.getTime(), Date.parse(currentDueAt) + MINUTE_MS);
    return getLocalDate(new Date(time), timeZone);
  }

  const [dueDate, setDueDate] = useState(getExtensionDate(getDefaultDueAt(now)));
  const minDate = getExtensionDate(getEarliestDueAt(now));
  const dueAt = resolveDeadline(dueDate, minDate, timeZone);

  const sendExtension: SendAction = async (params, version) => {
    if (!dueAt) return fail('invalid');
    return callService('POST /review/requests/:id/extend', { params, body: { version, dueAt } });
  };

  return (
    <ActionDialog {...controls} isConfirmDisabled={!dueAt} send={sendExtension}>
      <DeadlineInput
        description={t('decisions.extend.current', {
          time: formatInstant(currentDueAt, locale, timeZone),
        })}
        value={dueDate}
        minDate={minDate}
        isValid={dueAt !== null}
        onChange={setDueDate}
      />
      <PreviewSection>{dueAt && <DeadlinePreview dueAt={dueAt} />}</PreviewSection>
    </ActionDialog>
  );
}
