import type { FakeServer } from '../FakeServer';

export class FakeTeamApi {
  constructor(private readonly server: FakeServer) {}
}
