import { Text } from '@mantine/core';
import type { Result } from '@voter/client';
import type { StaffMember } from '@voter/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { updateSessionStaff } from '../../data/session-store';
import { useMutation } from '../../data/use-mutation';
import { Dialog } from '../../ui/dialog';
import { notifySuccess } from '../../ui/notify';
import { RoleInput } from './role-input';

export interface MemberChange {
  member: StaffMember;
  action: 'changeRole' | 'reset' | 'reinvite' | 'disable' | 'enable';
}

export function listMemberActions({ state }: StaffMember): MemberChange['action'][] {
  if (state === 'disabled') return ['enable'];
  return ['changeRole', state === 'invited' ? 'reinvite' : 'reset', 'disable'];
}

export function MemberDialog({
  member,
  action,
  onClose,
}: MemberChange & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const mutation = useMutation();
  const [role, setRole] = useState(member.role);

  function sendChange(): Promise<Result<StaffMember>> {
    const params = { id: member.id };
    if (action === 'reset' || action === 'reinvite') {
      return mutation.send('POST /admin/staff/:id/reset', { params, body: {} });
    }
    const body = action === 'changeRole' ? { role } : { isDisabled: action === 'disable' };
    return mutation.send('PATCH /admin/staff/:id', { params, body });
  }

  async function confirmChange(): Promise<void> {
    const result = await sendChange();
    if (!result.ok) return;
    updateSessionStaff(result.value);
    notifySuccess(t('staff.updated', { name: member.name }));
    onClose();
  }

  const label = t(`staff.actions.${action}.label`);
  return (
    <Dialog
      title={`${label}: ${member.name}`}
      confirmLabel={label}
      isDestructive={action === 'disable' || action === 'reset'}
      mutation={mutation}
      onConfirm={() => void confirmChange()}
      onClose={onClose}
    >
      {action === 'changeRole' && <RoleInput value={role} onChange={setRole} />}
      <Text>{t(`staff.actions.${action}.effect`, { email: member.email })}</Text>
    </Dialog>
  );
}
