import type { FakeServer } from '../FakeServer';

export class FakeSearchApi {
  constructor(private readonly server: FakeServer) {}
}
