import { createStore } from 'zustand';

import { ApiError } from '@/api/apiError';
import type { AttachmentPicker, PickedFile } from '@/device/attachmentPicker';
import { generateId } from '@/utils/generateId';

import { type CompletedUpload, isUploadExpired, uploadFile } from './attachments.service';

/** Statuses with which the server refuses the file itself, so that a retry would fail again. */
const REFUSAL_STATUSES = [413, 415, 422];

type UploadState =
  | { status: 'uploading'; progress: number }
  | { status: 'completed'; result: CompletedUpload }
  | { status: 'failed'; error: unknown; canRetry: boolean };

export type Upload = { id: string; file: PickedFile } & UploadState;

type QueueResult =
  | { status: 'completed'; uploads: CompletedUpload[] }
  | { status: 'failed' }
  | { status: 'cancelled' };

/**
 * The files of one message or task. They upload one at a time: Android allows five requests per
 * host, so parallel uploads would hold up every other request.
 */
export class UploadQueue {
  readonly store = createStore<{ uploads: Upload[] }>(() => ({ uploads: [] }));

  private readonly abortControllers = new Map<string, AbortController>();
  private lastRequest = Promise.resolve();

  constructor(private readonly attachmentPicker: AttachmentPicker) {}

  addFiles = (files: PickedFile[]): void => {
    const newUploads = files.map((file): Upload => ({
      id: generateId(),
      file,
      status: 'uploading',
      progress: 0,
    }));
    this.store.setState({ uploads: [...this.getUploads(), ...newUploads] });
    newUploads.forEach(this.startUpload);
  };

  startUpload = (upload: Upload): void => {
    const abortController = new AbortController();
    this.abortControllers.set(upload.id, abortController);
    this.setUploadState(upload, { status: 'uploading', progress: 0 });
    this.lastRequest = this.lastRequest.then(() => this.sendFile(upload, abortController.signal));
  };

  /** Also cancels the request. */
  removeUpload = (upload: Upload): void => {
    this.abortControllers.get(upload.id)?.abort();
    this.abortControllers.delete(upload.id);
    this.store.setState({ uploads: this.getUploads().filter(({ id }) => id !== upload.id) });
  };

  clearUploads = (): void => {
    this.getUploads().forEach(this.removeUpload);
  };

  /** The result is `cancelled` if a file is removed during the wait. */
  async waitForUploads(): Promise<QueueResult> {
    const initialIds = this.getUploads().map(({ id }) => id);
    this.getUploads()
      .filter((upload) => upload.status === 'completed' && isUploadExpired(upload.result))
      .forEach(this.startUpload);
    while (this.getUploads().some(({ status }) => status === 'uploading')) {
      await this.lastRequest;
    }

    const uploads = this.getUploads();
    if (initialIds.some((initialId) => !uploads.some(({ id }) => id === initialId))) {
      return { status: 'cancelled' };
    }
    const results = uploads.flatMap((upload) =>
      upload.status === 'completed' ? [upload.result] : [],
    );
    return results.length === uploads.length
      ? { status: 'completed', uploads: results }
      : { status: 'failed' };
  }

  private getUploads(): Upload[] {
    return this.store.getState().uploads;
  }

  private setUploadState({ id, file }: Upload, state: UploadState): void {
    const uploads = this.getUploads().map((upload) =>
      upload.id === id ? { id, file, ...state } : upload,
    );
    this.store.setState({ uploads });
  }

  private async sendFile(upload: Upload, signal: AbortSignal): Promise<void> {
    let isSettled = false;
    try {
      const result = await uploadFile(this.attachmentPicker, upload.file, {
        signal,
        onUploadProgress: ({ progress = 0 }) => {
          // axios throttles progress events, so one can arrive after the request has failed.
          if (!isSettled) {
            this.setUploadState(upload, { status: 'uploading', progress });
          }
        },
      });
      this.setUploadState(upload, { status: 'completed', result });
    } catch (error) {
      const isRefused = error instanceof ApiError && REFUSAL_STATUSES.includes(error.status);
      this.setUploadState(upload, { status: 'failed', error, canRetry: !isRefused });
    }
    isSettled = true;
  }
}
