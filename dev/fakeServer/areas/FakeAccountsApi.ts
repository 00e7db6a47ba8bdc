import type { CurrentUser, Member, Role, Schema } from '@/api/types';
import type { Credentials } from '@/services/session.service';
import { generateId } from '@/utils/generateId';

import { FakeHttpError, type FakeRequest, paginateRows } from '../fakeRequest';
import type { FakeServer } from '../FakeServer';
import { getPermissions, isStaff } from '../roleChecks';

export const FAKE_TOKEN = 'fake-session-token';
export const FAKE_CREDENTIALS: Credentials = {
  email: 'nadia@example.com',
  password: 'fake-password',
};

/** The seeded user, their session and the member directory. */
export class FakeAccountsApi {
  user: CurrentUser;
  password = FAKE_CREDENTIALS.password;
  isSessionActive = true;
  otherMembers: Member[] = [];

  readonly owner = this.addMember({ displayName: 'Olena Melnyk', role: 'owner' });
  readonly executor = this.addMember({ displayName: 'Jonas Weber', role: 'executor' });
  readonly client = this.addMember({ displayName: 'Lucía Romero', role: 'client' });

  constructor(
    private readonly server: FakeServer,
    role: Role | null,
  ) {
    this.user = {
      id: generateId(),
      email: FAKE_CREDENTIALS.email,
      displayName: 'Nadia Haddad',
      readLanguage: 'en',
      timeZone: 'UTC',
      avatarUrl: null,
      role,
      workspace: role && { id: generateId(), name: 'Northwind Studio' },
      permissions: getPermissions(role),
    };

    const { http } = server;
    http.addPublicRoute('POST /auth/login', (credentials: Credentials) => this.signIn(credentials));
    http.addRoute('POST /auth/logout', () => {
      this.isSessionActive = false;
    });
    http.addPublicRoute('POST /auth/password-reset', () => undefined);
    http.addRoute('PUT /me/password', ({ body }: FakeRequest<Schema<'PasswordChange'>>) => {
      this.checkCurrentPassword(body.currentPassword);
      this.password = body.newPassword;
    });
    http.addRoute('POST /me/deletion', ({ body }: FakeRequest<Schema<'AccountDeletion'>>) => {
      this.checkCurrentPassword(body.currentPassword);
      this.isSessionActive = false;
    });
    http.addRoute('GET /me', () => this.user);
    http.addRoute('PATCH /me', ({ body }: FakeRequest<Partial<CurrentUser>>) =>
      this.updateUser(body),
    );
    http.addRoute('GET /members', ({ query }) => {
      const includesInactive = query.get('includeInactive') === 'true';
      return paginateRows(
        this.listMembers().filter(({ isActive }) => isActive || includesInactive),
        query,
      );
    });
  }

  isTokenValid(token: string): boolean {
    return this.isSessionActive && token === FAKE_TOKEN;
  }

  authenticate(authorization: unknown): CurrentUser {
    if (!this.isTokenValid(String(authorization).replace('Bearer ', ''))) {
      throw new FakeHttpError(401, 'unauthorized');
    }
    return this.user;
  }

  /** Changes the seeded user and emits `me.updated`. */
  updateUser(changes: Partial<CurrentUser>): CurrentUser {
    const user = { ...this.user, ...changes };
    this.user = { ...user, permissions: getPermissions(user.role) };
    this.server.socket.emitEvent('me.updated', this.user);
    return this.user;
  }

  addMember(fields: Pick<Member, 'displayName' | 'role'> & Partial<Member>): Member {
    const email = `member${this.otherMembers.length + 1}@example.com`;
    const member = { id: generateId(), email, avatarUrl: null, isActive: true, ...fields };
    this.otherMembers.push(member);
    return member;
  }

  /** Changes one of `otherMembers` and emits `member.updated`. */
  updateMember(member: Member, changes: Partial<Member>): Member {
    Object.assign(member, changes);
    this.server.socket.emitEvent('member.updated', member);
    return member;
  }

  /** The directory as the seeded user reads it, themselves included. */
  listMembers(): Member[] {
    const { id, displayName, email, avatarUrl, role } = this.user;
    if (role === null) {
      return [];
    }
    const members = [
      { id, displayName, email, avatarUrl, role, isActive: true },
      ...this.otherMembers,
    ];
    return isStaff(role) ? members : members.map((member) => ({ ...member, email: null }));
  }

  private checkCurrentPassword(password: string): void {
    if (password !== this.password) {
      throw new FakeHttpError(422, 'wrong_password', { currentPassword: 'wrong_password' });
    }
  }

  private signIn({ email, password }: Credentials): Schema<'SignInResult'> {
    if (email.trim().toLowerCase() !== this.user.email || password !== this.password) {
      throw new FakeHttpError(401, 'wrong_credentials');
    }
    this.isSessionActive = true;
    return { token: FAKE_TOKEN, user: this.user };
  }
}
