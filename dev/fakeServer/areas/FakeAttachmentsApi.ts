import type { FakeServer } from '../FakeServer';

export class FakeAttachmentsApi {
  constructor(private readonly server: FakeServer) {}
}
