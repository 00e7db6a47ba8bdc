import type { Schema } from '@/api/types';
import type { Attachment } from '@/services/attachments.service';
import { findFileCategory } from '@/utils/attachmentRules';
import { generateId } from '@/utils/generateId';

import { FakeHttpError, type FakeRequest } from '../fakeRequest';
import type { FakeServer } from '../FakeServer';

/** Keeps each upload's row, without its content. */
export class FakeAttachmentsApi {
  readonly rows: Attachment[] = [];

  constructor(private readonly server: FakeServer) {
    const { http } = server;
    http.addRoute('POST /attachments', ({ body }: FakeRequest<FormData>) =>
      this.addAttachment(String(body.getAll('fileName')[0])),
    );
    http.addRoute('PUT /me/avatar', ({ body }: FakeRequest<Schema<'AvatarUpdate'>>) =>
      server.accounts.updateUser({
        avatarUrl: `/attachments/${body.attachmentId}?variant=thumbnail`,
      }),
    );
    http.addRoute('DELETE /me/avatar', () => server.accounts.updateUser({ avatarUrl: null }));
  }

  /** The kind follows from the extension of `fileName`. */
  addAttachment(fileName: string): Attachment {
    const isImage = findFileCategory(fileName, '') === 'image';
    const attachment: Attachment = {
      id: generateId(),
      ownerId: this.server.accounts.user.id,
      fileName,
      sizeBytes: 2048,
      ...(isImage
        ? { kind: 'image', mimeType: 'image/jpeg', width: 400, height: 300 }
        : { kind: 'document', mimeType: 'application/pdf', width: null, height: null }),
    };
    this.rows.push(attachment);
    return attachment;
  }

  /** Answers 422 for an unknown id. */
  getAttachments(attachmentIds: string[]): Attachment[] {
    return attachmentIds.map((attachmentId) => {
      const attachment = this.rows.find(({ id }) => id === attachmentId);
      if (!attachment) {
        throw new FakeHttpError(422, 'attachment_unavailable');
      }
      return attachment;
    });
  }
}
