import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { nativeFileOpener } from './nativeFileOpener';

jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const report = {
  uri: 'https://team.example/attachments/1',
  headers: { Authorization: 'Bearer token-1' },
  name: 'report.pdf',
  mimeType: 'application/pdf',
};
const downloadSpy = jest.spyOn(File, 'downloadFileAsync');

function getSharedFileName(): string {
  const sharedUri = jest.mocked(shareAsync).mock.lastCall?.[0] ?? '';
  return decodeURIComponent(sharedUri.slice(sharedUri.lastIndexOf('/') + 1));
}

beforeEach(() => jest.clearAllMocks());

it('downloads with the request headers', async () => {
  await nativeFileOpener.openFile(report);

  expect(downloadSpy).toHaveBeenCalledWith(report.uri, expect.anything(), {
    headers: report.headers,
  });
});

it.each([
  ['Звіт Größe 50%.pdf', 'Звіт Größe 50%.pdf'],
  ['SCAN.PDF', 'SCAN.PDF'],
  ['plan #2.pdf', 'plan #2.pdf'],
  ['Q1/Q2 [draft].pdf', 'Q1_Q2 _draft_.pdf'],
  ['../notes.txt', '__notes.txt'],
])('shares %s as %s', async (name, expectedName) => {
  await nativeFileOpener.openFile({ ...report, name });

  expect(getSharedFileName()).toBe(expectedName);
});

it('shortens a name to 255 bytes and keeps its extension', async () => {
  await nativeFileOpener.openFile({ ...report, name: `${'ї'.repeat(200)}.pdf` });

  expect(getSharedFileName()).toBe(`${'ї'.repeat(125)}.pdf`);
});

it('opens a second file of the same name from another path', async () => {
  await nativeFileOpener.openFile(report);
  await nativeFileOpener.openFile(report);

  const [firstUri, secondUri] = jest.mocked(shareAsync).mock.calls.map(([uri]) => uri);
  expect(secondUri).not.toBe(firstUri);
});

it('rejects without a share sheet when the download fails', async () => {
  downloadSpy.mockRejectedValueOnce(new Error('response has status 404'));

  await expect(nativeFileOpener.openFile(report)).rejects.toThrow('404');
  expect(shareAsync).not.toHaveBeenCalled();
});
