/** In ascending order: each role includes the ones before it. */
export const staffRoles = ['reviewer', 'supervisor', 'admin'] as const;
export type StaffRole = (typeof staffRoles)[number];

export function includesRole(role: StaffRole, requiredRole: StaffRole): boolean {
  return staffRoles.indexOf(role) >= staffRoles.indexOf(requiredRole);
}
