import { Button, Menu, useComputedColorScheme, useMantineColorScheme } from '@mantine/core';
import { ChevronDown, Keyboard, LogOut, SunMoon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { callService } from '../data/api';
import { clearSession } from '../data/session-store';
import { useStaff } from '../data/staff-context';
import { useShortcutSetting } from '../ui/use-shortcuts';

export function AccountMenu(): ReactNode {
  const { t } = useTranslation();
  const staff = useStaff();
  const navigate = useNavigate();
  const { toggleColorScheme } = useMantineColorScheme();
  const isDark = useComputedColorScheme() === 'dark';
  const [hasShortcuts, setShortcuts] = useShortcutSetting();

  function signOut(): void {
    // The screen clears at once, even if the service cannot be reached.
    void callService('DELETE /staff/session', { retry: false });
    clearSession();
    void navigate('/');
  }

  return (
    <Menu position="bottom-end">
      <Menu.Target>
        <Button
          variant="subtle"
          color="text"
          size="compact-sm"
          rightSection={<ChevronDown size={16} />}
        >
          {staff.name}
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Label>
          {t(`staff.roles.${staff.role}`)} · {staff.email}
        </Menu.Label>
        <Menu.Item leftSection={<SunMoon size={16} />} onClick={toggleColorScheme}>
          {t(isDark ? 'navigation.useLightTheme' : 'navigation.useDarkTheme')}
        </Menu.Item>
        <Menu.Item leftSection={<Keyboard size={16} />} onClick={() => setShortcuts(!hasShortcuts)}>
          {t(hasShortcuts ? 'navigation.disableShortcuts' : 'navigation.enableShortcuts')}
        </Menu.Item>
        <Menu.Divider />
        <Menu.Item leftSection={<LogOut size={16} />} onClick={signOut}>
          {t('navigation.signOut')}
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
