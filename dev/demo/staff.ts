import type { StaffRole } from '@voter/rules';
import { TOTP } from 'otpauth';

export interface DemoStaffMember {
  name: string;
  email: string;
  password: string;
  /** Base32. */
  authenticatorSecret: string;
}

const password = 'demo-staff-password';

export const DEMO_STAFF: Record<StaffRole, DemoStaffMember> = {
  reviewer: {
    name: 'Renata Olvera',
    email: 'reviewer@demo.example.org',
    password,
    authenticatorSecret: 'DEMOREVIEWERDEMOREVIEWER23456723',
  },
  supervisor: {
    name: 'Samuel Arriaga',
    email: 'supervisor@demo.example.org',
    password,
    authenticatorSecret: 'DEMOSUPERVISORDEMOSUPERVISOR2345',
  },
  admin: {
    name: 'Adela Montiel',
    email: 'admin@demo.example.org',
    password,
    authenticatorSecret: 'DEMOADMINDEMOADMINDEMOADMIN23456',
  },
};

export function generateAuthenticatorCode({ authenticatorSecret }: DemoStaffMember): string {
  return new TOTP({ secret: authenticatorSecret }).generate();
}
