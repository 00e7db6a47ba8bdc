import type { FakeServer } from '../FakeServer';

export class FakeProjectsApi {
  constructor(private readonly server: FakeServer) {}
}
