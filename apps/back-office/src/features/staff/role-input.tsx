import { Radio, Stack } from '@mantine/core';
import { staffRoles, type StaffRole } from '@voter/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface RoleInputProps {
  value: StaffRole;
  onChange: (role: StaffRole) => void;
}

export function RoleInput(props: RoleInputProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Radio.Group label={t('staff.role')} {...props}>
      <Stack gap="xs" mt="xs">
        {staffRoles.map((role) => (
          <Radio
            key={role}
            value={role}
            label={t(`staff.roles.${role}`)}
            description={t(`staff.roleHints.${role}`)}
          />
        ))}
      </Stack>
    </Radio.Group>
  );
}
