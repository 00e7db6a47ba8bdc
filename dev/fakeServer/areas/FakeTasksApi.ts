import type { FakeServer } from '../FakeServer';

export class FakeTasksApi {
  constructor(private readonly server: FakeServer) {}
}
