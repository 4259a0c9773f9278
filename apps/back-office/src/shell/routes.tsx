import type { RouteObject } from 'react-router';
import { QueuesPage } from '../features/queues/queues-page';
import { SearchPage } from '../features/search/search-page';
import { Loading } from '../ui/loading';
import { MessagePage } from './message-page';
import { SessionGate } from './session-gate';

const lazyPages = {
  'cases/:caseId': async () => (await import('../features/case/case-page')).CasePage,
  dashboard: async () => (await import('../features/dashboard/dashboard-page')).DashboardPage,
  lists: async () => (await import('../features/lists/lists-page')).ListsPage,
  audit: async () => (await import('../features/audit/audit-page')).AuditPage,
  staff: async () => (await import('../features/staff/staff-page')).StaffPage,
  elections: async () => (await import('../features/elections/elections-page')).ElectionsPage,
  'elections/:electionId': async () =>
    (await import('../features/elections/edit-election-page')).EditElectionPage,
};

export const routes: RouteObject[] = [
  {
    HydrateFallback: Loading,
    errorElement: (
      <main>
        <MessagePage kind="crashed" />
      </main>
    ),
    children: [
      {
        path: 'invitation',
        lazy: {
          Component: async () =>
            (await import('../features/sign-in/invitation-page')).InvitationPage,
        },
      },
      {
        Component: SessionGate,
        children: [
          { index: true, Component: QueuesPage },
          { path: 'search', Component: SearchPage },
          ...Object.entries(lazyPages).map(([path, Component]) => ({ path, lazy: { Component } })),
          { path: '*', element: <MessagePage kind="notFound" /> },
        ],
      },
    ],
  },
];
