import type { Role } from '@/api/types';

import { FakeAccountsApi } from './areas/FakeAccountsApi';
import { FakeAttachmentsApi } from './areas/FakeAttachmentsApi';
import { FakeConversationsApi } from './areas/FakeConversationsApi';
import { FakeMessagesApi } from './areas/FakeMessagesApi';
import { FakeNotificationsApi } from './areas/FakeNotificationsApi';
import { FakeProjectsApi } from './areas/FakeProjectsApi';
import { FakeSearchApi } from './areas/FakeSearchApi';
import { FakeTasksApi } from './areas/FakeTasksApi';
import { FakeTeamApi } from './areas/FakeTeamApi';
import { FakeWikiApi } from './areas/FakeWikiApi';
import { FakeHttp } from './FakeHttp';
import { FakeSocketServer } from './FakeSocketServer';

export const FAKE_SERVER_URL = 'https://team.example.com';

/** An in-memory server with one user who can sign in. Each area keeps its own rows. */
export class FakeServer {
  readonly http: FakeHttp = new FakeHttp((header) => this.accounts.authenticate(header));
  readonly socket: FakeSocketServer = new FakeSocketServer((token) =>
    this.accounts.isTokenValid(token),
  );

  readonly accounts: FakeAccountsApi;
  readonly team: FakeTeamApi = new FakeTeamApi(this);
  readonly projects: FakeProjectsApi = new FakeProjectsApi(this);
  readonly tasks: FakeTasksApi = new FakeTasksApi(this);
  readonly wiki: FakeWikiApi = new FakeWikiApi(this);
  readonly conversations: FakeConversationsApi = new FakeConversationsApi(this);
  readonly messages: FakeMessagesApi = new FakeMessagesApi(this);
  readonly attachments: FakeAttachmentsApi = new FakeAttachmentsApi(this);
  readonly notifications: FakeNotificationsApi = new FakeNotificationsApi(this);
  readonly search: FakeSearchApi = new FakeSearchApi(this);

  /** A `role` of null gives an account without a workspace. */
  constructor({ role = 'manager' }: { role?: Role | null } = {}) {
    this.accounts = new FakeAccountsApi(this, role);
  }

  setReachable(isReachable: boolean): void {
    this.http.isReachable = isReachable;
    this.socket.isReachable = isReachable;
    if (!isReachable) {
      this.socket.dropConnection();
    }
  }
}
