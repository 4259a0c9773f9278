import { Group } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { includesRole } from '@voter/rules';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NavLink, Outlet, useLocation, useNavigate } from 'react-router';
import { useElections } from '../data/queries';
import { useStaff } from '../data/staff-context';
import { KeyHint } from '../ui/key-hint';
import { LanguageSwitch } from '../ui/language-switch';
import { Masthead } from '../ui/masthead';
import { useShortcuts } from '../ui/use-shortcuts';
import { AccountMenu } from './account-menu';
import { MessagePage } from './message-page';
import { getRequiredRole, sections } from './sections';
import { useIdleTimeout } from './use-idle-timeout';
import classes from './workspace.module.css';

export function Workspace(): ReactNode {
  const { t } = useTranslation();
  const { role } = useStaff();
  const { pathname } = useLocation();
  const navigate = useNavigate();
  const mainRef = useRef<HTMLElement>(null);
  useIdleTimeout();
  useShortcuts([['/', () => void navigate('/search')]]);

  // The case page needs both of these, and should not wait for either.
  useElections();
  useEffect(() => {
    void import('../features/case/case-page');
  }, []);

  // As after a page load, the keyboard and screen readers start at the top of the new content.
  useEffect(() => {
    const main = mainRef.current;
    main?.scrollTo(0, 0);
    if (!main?.contains(document.activeElement)) main?.focus();
  }, [pathname]);

  return (
    <div className={classes.workspace}>
      <Masthead>
        <nav className={classes.navigation} aria-label={t('navigation.title')}>
          {sections
            .filter((section) => includesRole(role, section.role))
            .map(({ name, path }) => (
              <NavLink key={name} to={path} className={classes.link}>
                {t(`navigation.${name}`)}
                {name === 'search' && <KeyHint keys="/" />}
              </NavLink>
            ))}
        </nav>
        <Group gap={4}>
          <LanguageSwitch />
          <AccountMenu />
        </Group>
      </Masthead>
      <main ref={mainRef} className={classes.main} tabIndex={-1}>
        {includesRole(role, getRequiredRole(pathname)) ? (
          <Outlet />
        ) : (
          <MessagePage kind="forbidden" />
        )}
        <Notifications
          position="bottom-left"
          withinPortal={false}
          transitionDuration={0}
          className={classes.notifications}
        />
      </main>
    </div>
  );
}
