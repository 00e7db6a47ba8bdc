import type { FakeServer } from '../FakeServer';

export class FakeWikiApi {
  constructor(private readonly server: FakeServer) {}
}
