import { Button, SimpleGrid, Stack, Text } from '@mantine/core';
import {
  DEFAULT_DUE_DAYS,
  MIN_DUE_DAYS,
  getDefaultDueAt,
  getEarliestDueAt,
  targets,
  tidyNote,
  type Target,
} from '@voter/rules';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { callService } from '../../../data/api';
import { useRetainedState } from '../../../data/use-retained-state';
import { useOpenCase } from '../case-context';
import { DeadlinePreview, ReasonPreview } from '../reason-preview';
import { ActionDialog, type ActionControls } from './action-dialog';
import { getLocalDate, resolveDeadline } from './deadline';
import { DeadlineInput } from './deadline-input';
import { ObservationFields, createObservationDraft } from './observation-fields';
import { PreviewSection } from './preview-section';

interface ObserveDialogProps extends ActionControls {
  initialTarget: Target | null;
}

export function ObserveDialog({ initialTarget, ...controls }: ObserveDialogProps): ReactNode {
  const { t } = useTranslation();
  const { request, timeZone } = useOpenCase();
  const now = new Date(request.serverTime);
  const [drafts, setDrafts, resetDrafts] = useRetainedState(`observations:${request.id}`, [
    createObservationDraft(initialTarget ?? undefined),
  ]);
  const [dueDate, setDueDate, resetDueDate] = useRetainedState(
    `due-date:${request.id}`,
    getLocalDate(getDefaultDueAt(now), timeZone),
  );
  const minDate = getLocalDate(getEarliestDueAt(now), timeZone);
  const dueAt = resolveDeadline(dueDate, minDate, timeZone);
  const observations = drafts.flatMap(({ target, reasonCode, message }) =>
    target && reasonCode ? [{ target, reasonCode, message: tidyNote(message), dueAt }] : [],
  );

  return (
    <ActionDialog
      {...controls}
      width={1040}
      isConfirmDisabled={!dueAt || observations.length < drafts.length}
      send={(params, version) =>
        callService('POST /review/requests/:id/observations', {
          params,
          body: { version, observations },
        })
      }
      onSuccess={() => {
        resetDrafts();
        resetDueDate();
      }}
    >
      <SimpleGrid cols={{ base: 1, sm: 2 }} spacing="xl">
        <Stack gap="sm">
          {drafts.map((draft, index) => (
            <ObservationFields
              key={draft.key}
              number={index + 1}
              draft={draft}
              usedTargets={observations.map(({ target }) => target)}
              onChange={(changed) => setDrafts(drafts.with(index, changed))}
              onRemove={drafts.length > 1 ? () => setDrafts(drafts.toSpliced(index, 1)) : undefined}
            />
          ))}
          <Button
            variant="subtle"
            size="compact-sm"
            mr="auto"
            leftSection={<Plus size={16} />}
            disabled={drafts.length === targets.length}
            onClick={() => setDrafts([...drafts, createObservationDraft()])}
          >
            {t('decisions.observe.add')}
          </Button>
          <DeadlineInput
            description={t('decisions.observe.deadlineHint', {
              defaultDays: DEFAULT_DUE_DAYS,
              minDays: MIN_DUE_DAYS,
            })}
            value={dueDate}
            minDate={minDate}
            isValid={dueAt !== null}
            onChange={setDueDate}
          />
        </Stack>
        <PreviewSection>
          {observations.length === 0 && <Text c="dimmed">{t('decisions.observe.empty')}</Text>}
          {observations.map(({ target, reasonCode, message }) => (
            <ReasonPreview key={target} target={target} reasonCode={reasonCode} note={message} />
          ))}
          {dueAt && <DeadlinePreview dueAt={dueAt} />}
        </PreviewSection>
      </SimpleGrid>
    </ActionDialog>
  );
}
