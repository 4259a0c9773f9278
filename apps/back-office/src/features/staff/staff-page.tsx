import { Button, Group, Text, TextInput } from '@mantine/core';
import type { StaffMember } from '@voter/contract';
import { foldText } from '@voter/rules';
import { Ban, Check, Mail, Search, UserPlus } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuery } from '../../data/use-query';
import { DataTable, type Column } from '../../ui/data-table';
import { Page } from '../../ui/page';
import { QueryView } from '../../ui/query-view';
import { Stamp, type StampStyle } from '../../ui/stamp';
import { InviteDialog } from './invite-dialog';
import { MemberDialog, listMemberActions, type MemberChange } from './member-dialog';

const stateStyles: Record<StaffMember['state'], StampStyle> = {
  invited: { tone: 'info', icon: Mail },
  active: { tone: 'success', icon: Check },
  disabled: { tone: 'neutral', icon: Ban },
};

export function StaffPage(): ReactNode {
  const { t } = useTranslation();
  const query = useQuery('GET /review/staff');
  const [filterText, setFilterText] = useState('');
  const [dialog, setDialog] = useState<MemberChange | 'invite' | null>(null);

  function closeDialog(): void {
    setDialog(null);
    void query.reload();
  }

  function matchesFilter({ name, email }: StaffMember): boolean {
    return foldText(`${name} ${email}`).includes(foldText(filterText));
  }

  const columns: Column<StaffMember>[] = [
    { title: t('common.name'), render: ({ name }) => <Text fw={600}>{name}</Text> },
    { title: t('common.email'), render: ({ email }) => email },
    { title: t('staff.role'), render: ({ role }) => t(`staff.roles.${role}`) },
    {
      title: t('staff.account'),
      render: ({ state }) => <Stamp {...stateStyles[state]} label={t(`staff.states.${state}`)} />,
    },
    {
      title: t('common.actions'),
      align: 'right',
      render: (member) => (
        <Group justify="end" gap={4}>
          {listMemberActions(member).map((action) => (
            <Button
              key={action}
              variant="subtle"
              size="compact-sm"
              onClick={() => setDialog({ member, action })}
            >
              {t(`staff.actions.${action}.label`)}
            </Button>
          ))}
        </Group>
      ),
    },
  ];
  const inviteButton = (
    <Button leftSection={<UserPlus size={16} />} onClick={() => setDialog('invite')}>
      {t('staff.invite')}
    </Button>
  );

  return (
    <Page title={t('navigation.staff')} description={t('staff.description')} actions={inviteButton}>
      <TextInput
        label={t('staff.filter')}
        maw={360}
        autoComplete="off"
        leftSection={<Search size={16} />}
        value={filterText}
        onChange={(event) => setFilterText(event.currentTarget.value)}
      />
      <QueryView query={query}>
        {(members) => (
          <DataTable
            label={t('navigation.staff')}
            columns={columns}
            rows={members.filter(matchesFilter)}
            getRowKey={({ id }) => id}
          />
        )}
      </QueryView>
      {dialog === 'invite' ? (
        <InviteDialog onClose={closeDialog} />
      ) : (
        dialog && <MemberDialog {...dialog} onClose={closeDialog} />
      )}
    </Page>
  );
}
