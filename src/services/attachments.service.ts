import type { AxiosRequestConfig } from 'axios';

import { apiClient } from '@/api/apiClient';
import type { CurrentUser, Schema } from '@/api/types';
import type { AttachmentPicker, PickedFile } from '@/device/attachmentPicker';

const UPLOAD_TIMEOUT_MS = 15 * 60_000;

/** The server deletes an unattached upload after 24 hours. */
const UPLOAD_LIFETIME_MS = 23 * 60 * 60_000;

export type Attachment = Schema<'AttachmentRead'>;

export interface CompletedUpload {
  file: PickedFile;
  attachment: Attachment;
  /** In epoch milliseconds, by the device's clock. */
  uploadedAt: number;
}

export function getFilePath({ id }: Attachment): string {
  return `/attachments/${id}`;
}

export function getThumbnailPath({ id }: Attachment): string {
  return `/attachments/${id}?variant=thumbnail`;
}

export async function uploadFile(
  attachmentPicker: AttachmentPicker,
  file: PickedFile,
  options?: Pick<AxiosRequestConfig, 'signal' | 'onUploadProgress'>,
): Promise<CompletedUpload> {
  const body = await attachmentPicker.createUploadBody(file);
  const { data } = await apiClient.post<Attachment>('/attachments', body, {
    ...options,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
  });
  return { file, attachment: data, uploadedAt: Date.now() };
}

export function isUploadExpired({ uploadedAt }: CompletedUpload): boolean {
  return Date.now() - uploadedAt > UPLOAD_LIFETIME_MS;
}

/** Returns `uploads` in order, with each expired one uploaded again. */
export async function renewExpiredUploads(
  attachmentPicker: AttachmentPicker,
  uploads: CompletedUpload[],
): Promise<CompletedUpload[]> {
  const renewedUploads: CompletedUpload[] = [];
  for (const upload of uploads) {
    renewedUploads.push(
      isUploadExpired(upload) ? await uploadFile(attachmentPicker, upload.file) : upload,
    );
  }
  return renewedUploads;
}

export async function setAvatar(attachmentId: string): Promise<CurrentUser> {
  const body: Schema<'AvatarUpdate'> = { attachmentId };
  const { data } = await apiClient.put<CurrentUser>('/me/avatar', body);
  return data;
}

export async function removeAvatar(): Promise<CurrentUser> {
  const { data } = await apiClient.delete<CurrentUser>('/me/avatar');
  return data;
}
