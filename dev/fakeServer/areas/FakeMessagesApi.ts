import type { FakeServer } from '../FakeServer';

export class FakeMessagesApi {
  constructor(private readonly server: FakeServer) {}
}
