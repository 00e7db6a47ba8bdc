import type { Member, Schema } from '@/api/types';
import type { Invitation, InvitationCreate } from '@/services/team.service';
import { generateId } from '@/utils/generateId';

import { FakeHttpError, type FakeRequest, paginateRows, requireRow } from '../fakeRequest';
import type { FakeServer } from '../FakeServer';
import { requirePermission } from '../roleChecks';

const INVITATION_LIFETIME_MS = 7 * 24 * 60 * 60_000;

type WorkspaceRequest = FakeRequest<Schema<'WorkspaceInput'>>;

export class FakeTeamApi {
  invitations: Invitation[] = [];
  hasSmtp = true;

  constructor(private readonly server: FakeServer) {
    const { http } = server;
    http.addRoute('POST /workspaces', ({ body }: WorkspaceRequest) =>
      server.accounts.updateUser({ role: 'owner', workspace: { id: generateId(), ...body } }),
    );
    http.addRoute('PATCH /workspaces/current', ({ body, user }: WorkspaceRequest) => {
      this.requireOwner();
      return server.accounts.updateUser({
        workspace: user.workspace && { ...user.workspace, ...body },
      }).workspace;
    });
    http.addRoute(
      'PATCH /members/:id',
      ({ params, body }: FakeRequest<Schema<'MemberUpdate'>, 'id'>) =>
        this.updateMember(params.id, body),
    );
    http.addRoute('DELETE /members/:id', ({ params }) => {
      this.updateMember(params.id, { isActive: false });
    });
    http.addRoute('GET /invitations', ({ query }) => {
      this.requireOwner();
      return paginateRows(this.invitations, query);
    });
    http.addRoute('POST /invitations', ({ body }: FakeRequest<InvitationCreate>) => {
      this.requireOwner();
      if (this.invitations.some(({ email }) => email === body.email)) {
        throw new FakeHttpError(409, 'already_invited');
      }
      return this.addInvitation(body);
    });
    http.addRoute('POST /invitations/:id/resend', ({ params }) => {
      this.requireOwner();
      const invitation = requireRow(this.invitations.find(({ id }) => id === params.id));
      return Object.assign(invitation, { isExpired: false });
    });
    http.addRoute('DELETE /invitations/:id', ({ params }) => {
      this.requireOwner();
      this.removeInvitation(params.id);
    });
  }

  addInvitation(fields: Partial<Invitation> = {}): Invitation {
    const id = generateId();
    const invitation: Invitation = {
      id,
      email: 'nora@example.com',
      role: 'executor',
      projectIds: [],
      acceptUrl: `https://team.example.com/join/${id}`,
      createdAt: new Date().toISOString(),
      expiresAt: new Date(Date.now() + INVITATION_LIFETIME_MS).toISOString(),
      isExpired: false,
      emailStatus: this.hasSmtp ? 'sent' : 'unavailable',
      ...fields,
    };
    this.invitations.push(invitation);
    return invitation;
  }

  /** Emits `invitation.removed`, as acceptance and revocation do. */
  removeInvitation(invitationId: string): void {
    this.invitations = this.invitations.filter(({ id }) => id !== invitationId);
    this.server.socket.emitEvent('invitation.removed', { id: invitationId });
  }

  private requireOwner(): void {
    requirePermission(this.server.accounts.user.permissions.canManageMembers);
  }

  private updateMember(memberId: string, changes: Partial<Member>): Member {
    this.requireOwner();
    const { accounts } = this.server;
    return accounts.updateMember(
      requireRow(accounts.otherMembers.find(({ id }) => id === memberId)),
      changes,
    );
  }
}
