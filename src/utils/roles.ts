import type { Role } from '@/api/types';

export const ROLES = ['owner', 'manager', 'executor', 'client'] as const satisfies Role[];

export function isInEveryProject(role: Role): boolean {
  return role === 'owner' || role === 'manager';
}
