import { CloseButton, Group, SimpleGrid, Stack, Text, Textarea } from '@mantine/core';
import {
  MAX_NOTE_LENGTH,
  documentKinds,
  fieldPaths,
  suggestReasons,
  wording,
  type ObservationReason,
  type Target,
} from '@voter/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../../locales/use-locale';
import { OptionalSelect } from '../../../ui/option-select';
import { useTargetLabel } from '../case-context';
import { useApplicantLocale } from '../reason-preview';

interface ObservationDraft {
  key: string;
  target?: Target;
  reasonCode?: ObservationReason;
  message: string;
}

function selectTarget(target?: Target): Pick<ObservationDraft, 'target' | 'reasonCode'> {
  return { target, reasonCode: target && suggestReasons(target)[0] };
}

export function createObservationDraft(target?: Target): ObservationDraft {
  return { key: crypto.randomUUID(), ...selectTarget(target), message: '' };
}

interface ObservationFieldsProps {
  number: number;
  draft: ObservationDraft;
  usedTargets: Target[];
  onChange: (draft: ObservationDraft) => void;
  onRemove?: () => void;
}

export function ObservationFields(props: ObservationFieldsProps): ReactNode {
  const { number, draft, usedTargets, onChange, onRemove } = props;
  const { t } = useTranslation();
  const { reasons } = wording[useLocale()];
  const applicantLocale = useApplicantLocale();
  const getTargetLabel = useTargetLabel();
  const availableTargets = [...documentKinds, ...fieldPaths].filter(
    (target) => target === draft.target || !usedTargets.includes(target),
  );
  return (
    <Group
      role="group"
      aria-label={t('decisions.observe.item', { number })}
      align="start"
      wrap="nowrap"
      gap="xs"
    >
      <Stack gap={0} align="center" w={28}>
        <Text ff="heading" fw={700} fz={28} lh={1} c="accent" aria-hidden>
          {number}
        </Text>
        {onRemove && (
          <CloseButton aria-label={t('decisions.observe.remove', { number })} onClick={onRemove} />
        )}
      </Stack>
      <Stack flex={1} gap="xs">
        <SimpleGrid cols={2} spacing="xs">
          <OptionalSelect
            label={t('decisions.observe.target')}
            emptyLabel={t('common.choose')}
            options={availableTargets}
            describeOption={getTargetLabel}
            value={draft.target}
            data-autofocus
            autoFocus
            onChange={(target) => onChange({ ...draft, ...selectTarget(target) })}
          />
          <OptionalSelect
            label={t('decisions.reason')}
            emptyLabel={t('common.choose')}
            options={draft.target ? suggestReasons(draft.target) : []}
            describeOption={(reasonCode) => reasons[reasonCode].title}
            value={draft.reasonCode}
            disabled={!draft.target}
            onChange={(reasonCode) => onChange({ ...draft, reasonCode })}
          />
        </SimpleGrid>
        <Textarea
          label={t('decisions.message')}
          lang={applicantLocale}
          rows={2}
          maxLength={MAX_NOTE_LENGTH}
          value={draft.message}
          onChange={(event) => onChange({ ...draft, message: event.currentTarget.value })}
        />
      </Stack>
    </Group>
  );
}
