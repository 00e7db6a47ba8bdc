import type { FakeServer } from '../FakeServer';

export class FakeNotificationsApi {
  constructor(private readonly server: FakeServer) {}
}
