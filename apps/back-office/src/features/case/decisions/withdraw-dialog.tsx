import { Radio, Stack, Text } from '@mantine/core';
import { listOpenObservations, wording } from '@voter/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { callService } from '../../../data/api';
import { useLocale } from '../../../locales/use-locale';
import { useOpenCase, useTargetLabel } from '../case-context';
import { ActionDialog, type ActionControls } from './action-dialog';

const ALL_OBSERVATIONS = 'all';

export function WithdrawDialog(controls: ActionControls): ReactNode {
  const { t } = useTranslation();
  const { reasons } = wording[useLocale()];
  const getTargetLabel = useTargetLabel();
  const observations = listOpenObservations(useOpenCase().request.observations);
  const [selection, setSelection] = useState(observations[0]?.id ?? ALL_OBSERVATIONS);
  const observationId = selection === ALL_OBSERVATIONS ? undefined : selection;
  return (
    <ActionDialog
      {...controls}
      send={(params, version) =>
        callService('POST /review/requests/:id/withdraw', {
          params,
          body: { version, observationId },
        })
      }
    >
      <Radio.Group label={t('decisions.withdraw.which')} value={selection} onChange={setSelection}>
        <Stack gap="xs" mt="xs">
          {observations.map(({ id, target, reasonCode }) => (
            <Radio
              key={id}
              value={id}
              label={`${getTargetLabel(target)}: ${reasons[reasonCode].title}`}
            />
          ))}
          {observations.length > 1 && (
            <Radio value={ALL_OBSERVATIONS} label={t('decisions.withdraw.all')} />
          )}
        </Stack>
      </Radio.Group>
      <Text c="dimmed">{t('decisions.withdraw.effect')}</Text>
    </ActionDialog>
  );
}
