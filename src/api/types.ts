import type { components } from './schema.generated';

/** A schema of the server's OpenAPI file, such as `Schema<'Member'>`. */
export type Schema<Name extends keyof components['schemas']> = components['schemas'][Name];

/** The envelope of every list response. */
export interface Page<Row> {
  items: Row[];
  nextCursor: string | null;
}

export type CurrentUser = Schema<'CurrentUser'>;
export type Member = Schema<'Member'>;
export type Role = Member['role'];

export type ServerEvents = Schema<'ServerEvents'>;
export type ServerEventName = keyof ServerEvents;
export type ClientEvents = Schema<'ClientEvents'>;
export type ClientEventName = keyof ClientEvents;
export type Room = ClientEvents['room.join'];
