import type { StaffRole } from '@voter/rules';

/** The site's top-level pages, with the role that each needs. The service enforces the same roles. */
export const sections = [
  { name: 'queues', path: '/', role: 'reviewer' },
  { name: 'search', path: '/search', role: 'reviewer' },
  { name: 'dashboard', path: '/dashboard', role: 'reviewer' },
  { name: 'lists', path: '/lists', role: 'supervisor' },
  { name: 'audit', path: '/audit', role: 'supervisor' },
  { name: 'staff', path: '/staff', role: 'admin' },
  { name: 'elections', path: '/elections', role: 'admin' },
] as const satisfies { name: string; path: string; role: StaffRole }[];

export function getRequiredRole(pathname: string): StaffRole {
  return sections.findLast(({ path }) => pathname.startsWith(path))?.role ?? 'reviewer';
}
