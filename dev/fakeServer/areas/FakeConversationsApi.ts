import type { FakeServer } from '../FakeServer';

export class FakeConversationsApi {
  constructor(private readonly server: FakeServer) {}
}
