import type { CurrentUser, Role } from '@/api/types';

import { FakeHttpError } from './fakeRequest';

type Actor = Pick<CurrentUser, 'id' | 'role'>;

interface TaskParticipants {
  creatorId: string;
  assigneeIds: string[];
}

function isOwnerOrManager(role: Role | null): boolean {
  return role === 'owner' || role === 'manager';
}

export function isStaff(role: Role | null): boolean {
  return isOwnerOrManager(role) || role === 'executor';
}

export function getPermissions(role: Role | null): CurrentUser['permissions'] {
  return {
    canManageMembers: role === 'owner',
    canManageProjects: role === 'owner',
    canManageProjectMembers: isOwnerOrManager(role),
    canAssignTasks: isStaff(role),
    canShareWithClients: isOwnerOrManager(role),
    canCreateGroups: isStaff(role),
    canEditWiki: isOwnerOrManager(role),
  };
}

/** Answers 403 "Not allowed" unless `isAllowed`. */
export function requirePermission(isAllowed: boolean): void {
  if (!isAllowed) {
    throw new FakeHttpError(403, 'not_allowed');
  }
}

export function canSeeProject(actor: Actor, projectMemberIds: string[]): boolean {
  return isOwnerOrManager(actor.role) || projectMemberIds.includes(actor.id);
}

/** For a task of a project that the actor sees. */
export function canSeeTask(actor: Actor, task: TaskParticipants): boolean {
  return isStaff(actor.role) || task.creatorId === actor.id || task.assigneeIds.includes(actor.id);
}

export function canCloseTask(actor: Actor, task: TaskParticipants): boolean {
  return isOwnerOrManager(actor.role) || task.creatorId === actor.id;
}

/** Also decides every status change except closing. */
export function canEditTask(actor: Actor, task: TaskParticipants): boolean {
  const isAssignedExecutor = actor.role === 'executor' && task.assigneeIds.includes(actor.id);
  return canCloseTask(actor, task) || isAssignedExecutor;
}

export function canDeleteTask(actor: Actor): boolean {
  return isOwnerOrManager(actor.role);
}

export function canManageGroup(actor: Actor, creatorId: string | null): boolean {
  return isOwnerOrManager(actor.role) || creatorId === actor.id;
}

export function canChangeMessage(actor: Actor, authorId: string | null): boolean {
  return authorId === actor.id;
}
