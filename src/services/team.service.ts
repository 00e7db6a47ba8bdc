import { apiClient } from '@/api/apiClient';
import { fetchAllPages } from '@/api/pagination';
import type { CurrentUser, Member, Role, Schema } from '@/api/types';

export type Invitation = Schema<'InvitationRead'>;
export type InvitationCreate = Schema<'InvitationCreate'>;
type Workspace = Schema<'WorkspaceSummary'>;

export async function createWorkspace(workspace: Schema<'WorkspaceInput'>): Promise<CurrentUser> {
  const { data } = await apiClient.post<CurrentUser>('/workspaces', workspace);
  return data;
}

export async function renameWorkspace(name: string): Promise<Workspace> {
  const { data } = await apiClient.patch<Workspace>('/workspaces/current', { name });
  return data;
}

export async function changeMemberRole(memberId: string, role: Role): Promise<Member> {
  const { data } = await apiClient.patch<Member>(`/members/${memberId}`, { role });
  return data;
}

export async function removeMember(memberId: string): Promise<void> {
  await apiClient.delete(`/members/${memberId}`);
}

export function fetchInvitations(): Promise<Invitation[]> {
  return fetchAllPages<Invitation>('/invitations');
}

export async function createInvitation(invitation: InvitationCreate): Promise<Invitation> {
  const { data } = await apiClient.post<Invitation>('/invitations', invitation);
  return data;
}

export async function resendInvitation(invitationId: string): Promise<Invitation> {
  const { data } = await apiClient.post<Invitation>(`/invitations/${invitationId}/resend`);
  return data;
}

export async function revokeInvitation(invitationId: string): Promise<void> {
  await apiClient.delete(`/invitations/${invitationId}`);
}
