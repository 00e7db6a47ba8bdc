import { FakeAttachmentPicker } from '@dev/device/FakeAttachmentPicker';
import { sampleDocument, sampleLakePhoto } from '@dev/device/sampleFiles';
import { FAKE_TOKEN } from '@dev/fakeServer/areas/FakeAccountsApi';
import { FAKE_SERVER_URL, FakeServer } from '@dev/fakeServer/FakeServer';
import type { AxiosProgressEvent, InternalAxiosRequestConfig } from 'axios';

import { configureApiClient } from '@/api/apiClient';

import { renewExpiredUploads, uploadFile } from './attachments.service';
import { UploadQueue } from './uploadQueue';

const DAY_MS = 24 * 60 * 60_000;

function createQueue() {
  const server = new FakeServer();
  const requests: InternalAxiosRequestConfig[] = [];
  configureApiClient({
    serverUrl: FAKE_SERVER_URL,
    token: FAKE_TOKEN,
    httpAdapter: (request) => {
      requests.push(request);
      return server.http.adapter(request);
    },
  });
  const picker = new FakeAttachmentPicker();
  const queue = new UploadQueue(picker);
  return { server, requests, picker, queue, getUploads: () => queue.store.getState().uploads };
}

function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

function createProgressEvent(progress: number): AxiosProgressEvent {
  return { progress, loaded: progress * 100, total: 100, bytes: 1, lengthComputable: true };
}

afterEach(() => jest.restoreAllMocks());

describe('UploadQueue', () => {
  it('completes with the files in the order in which they were added', async () => {
    const { queue } = createQueue();

    queue.addFiles([sampleLakePhoto, sampleDocument]);

    expect(await queue.waitForUploads()).toMatchObject({
      uploads: [
        { attachment: { fileName: 'lake.jpg' } },
        { attachment: { fileName: 'Project brief.pdf' } },
      ],
    });
  });

  it('sends one file at a time', async () => {
    const { server, requests, queue } = createQueue();
    server.http.delayNextRequest('POST /attachments');

    queue.addFiles([sampleLakePhoto, sampleDocument]);
    await flushPromises();

    expect(requests).toHaveLength(1);
  });

  it('allows an upload 15 minutes instead of the request timeout', async () => {
    const { requests, queue } = createQueue();

    queue.addFiles([sampleDocument]);
    await queue.waitForUploads();

    expect(requests[0]?.timeout).toBe(15 * 60_000);
  });

  it('reports the progress of the request', async () => {
    const { server, requests, queue, getUploads } = createQueue();
    server.http.delayNextRequest('POST /attachments');
    queue.addFiles([sampleDocument]);
    await flushPromises();

    requests[0]?.onUploadProgress?.(createProgressEvent(0.4));

    expect(getUploads()).toMatchObject([{ status: 'uploading', progress: 0.4 }]);
  });

  it('ignores progress that arrives after a failure', async () => {
    const { server, requests, queue, getUploads } = createQueue();
    server.http.dropNextRequest('POST /attachments');
    queue.addFiles([sampleDocument]);
    await queue.waitForUploads();

    requests[0]?.onUploadProgress?.(createProgressEvent(0.4));

    expect(getUploads()).toMatchObject([{ status: 'failed' }]);
  });

  it('aborts the request of a removed file', async () => {
    const { server, requests, queue } = createQueue();
    server.http.delayNextRequest('POST /attachments');
    queue.addFiles([sampleDocument]);
    await flushPromises();

    queue.clearUploads();

    expect(requests[0]?.signal?.aborted).toBe(true);
  });

  it('fails when one file fails, and still uploads the others', async () => {
    const { server, queue, getUploads } = createQueue();
    server.http.dropNextRequest('POST /attachments');

    queue.addFiles([sampleLakePhoto, sampleDocument]);

    expect(await queue.waitForUploads()).toEqual({ status: 'failed' });
    expect(getUploads().map(({ status }) => status)).toEqual(['failed', 'completed']);
  });

  it('cancels the wait when a file is removed during it', async () => {
    const { queue } = createQueue();
    queue.addFiles([sampleDocument]);
    const result = queue.waitForUploads();

    queue.clearUploads();

    expect(await result).toEqual({ status: 'cancelled' });
  });

  it('uploads a file again after the server has let it expire', async () => {
    const { server, queue } = createQueue();
    queue.addFiles([sampleDocument]);
    await queue.waitForUploads();
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + DAY_MS);

    const result = await queue.waitForUploads();

    expect(server.attachments.rows).toHaveLength(2);
    expect(result).toMatchObject({ uploads: [{ attachment: server.attachments.rows[1] }] });
  });
});

describe('renewExpiredUploads', () => {
  it('replaces only the expired uploads', async () => {
    const { server, picker } = createQueue();
    const upload = await uploadFile(picker, sampleDocument);
    const expiredUpload = { ...upload, uploadedAt: Date.now() - DAY_MS };

    const uploads = await renewExpiredUploads(picker, [upload, expiredUpload]);

    expect(uploads.map(({ attachment }) => attachment)).toEqual(server.attachments.rows);
  });
});
