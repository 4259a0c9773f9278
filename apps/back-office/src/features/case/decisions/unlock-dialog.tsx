import { Box, Button, Checkbox, Group, Text } from '@mantine/core';
import { relocationTargets, targets } from '@voter/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { callService } from '../../../data/api';
import { useOpenCase, useTargetLabel } from '../case-context';
import { ActionDialog, type ActionControls } from './action-dialog';

export function UnlockDialog(controls: ActionControls): ReactNode {
  const { t } = useTranslation();
  const getTargetLabel = useTargetLabel();
  const { request } = useOpenCase();
  const [fields, setFields] = useState(request.editableFields);
  const isAccepted = request.status === 'accepted';
  const options = isAccepted ? relocationTargets : targets;
  return (
    <ActionDialog
      {...controls}
      width={680}
      isConfirmDisabled={fields.length === 0 && request.editableFields.length === 0}
      send={(params, version) =>
        callService('POST /review/requests/:id/unlock', { params, body: { version, fields } })
      }
    >
      <Text>{t(isAccepted ? 'decisions.unlock.relocationHint' : 'decisions.unlock.hint')}</Text>
      <Checkbox.Group label={t('decisions.unlock.targets')} value={fields} onChange={setFields}>
        <Box mt={4} style={{ columns: '16rem' }}>
          {options.map((target) => (
            <Checkbox key={target} py={4} value={target} label={getTargetLabel(target)} />
          ))}
        </Box>
      </Checkbox.Group>
      <Group gap="xs">
        <Button variant="subtle" size="compact-sm" onClick={() => setFields([...options])}>
          {t('decisions.unlock.selectAll')}
        </Button>
        <Button variant="subtle" size="compact-sm" onClick={() => setFields([])}>
          {t('decisions.unlock.selectNone')}
        </Button>
      </Group>
    </ActionDialog>
  );
}
