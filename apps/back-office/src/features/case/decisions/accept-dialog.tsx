import { Text } from '@mantine/core';
import { wording } from '@voter/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { callService } from '../../../data/api';
import { useLocale } from '../../../locales/use-locale';
import { Band } from '../../../ui/band';
import { useOpenCase, useTargetLabel } from '../case-context';
import { groupChecks } from '../group-checks';
import { ActionDialog, type ActionControls } from './action-dialog';

export function AcceptDialog({
  isBlocked,
  ...controls
}: ActionControls & { isBlocked: boolean }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const getTargetLabel = useTargetLabel();
  const { card, modality, checks } = useOpenCase().request;
  return (
    <ActionDialog
      {...controls}
      confirmsOnEnter
      isConfirmDisabled={isBlocked}
      send={(params, version) =>
        callService('POST /review/requests/:id/accept', { params, body: { version } })
      }
    >
      <div>
        <Text fw={700}>{card.fullName}</Text>
        <Text>{wording[locale].modalities[modality]}</Text>
      </div>
      {checks.length > 0 && (
        <Band tone="warning" title={t('decisions.accept.failedChecks')}>
          {groupChecks(checks).map(({ key, code, target }) => (
            <Text key={key}>
              {getTargetLabel(target)}: {t(`checks.codes.${code}`)}
            </Text>
          ))}
        </Band>
      )}
      <Text c="dimmed">{t('decisions.accept.effect')}</Text>
    </ActionDialog>
  );
}
