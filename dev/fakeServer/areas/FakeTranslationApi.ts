import type { FakeServer } from '../FakeServer';

export class FakeTranslationApi {
  constructor(private readonly server: FakeServer) {}
}
