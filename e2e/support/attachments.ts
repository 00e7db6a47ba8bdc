import type { Locator, Page } from '@playwright/test';

import type { FakeDeviceAdapters } from '../../dev/device/fakeDeviceAdapters';
import type { PickedFile } from '../../src/device/attachmentPicker';

type SetResultArguments = Parameters<FakeDeviceAdapters['attachmentPicker']['setResult']>;

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function setPickResult(page: Page, ...values: SetResultArguments): Promise<void> {
  return page.evaluate(
    ([source, result]) => globalThis.crewlineFakes.attachmentPicker.setResult(source, result),
    values,
  );
}

export function createTextFile(name: string, text: string): PickedFile {
  return {
    uri: `data:text/plain,${encodeURIComponent(text)}`,
    name,
    mimeType: 'application/octet-stream',
    sizeBytes: Buffer.byteLength(text),
    dimensions: null,
  };
}

/** The pixel width of the image inside `container`; 0 until it has loaded. */
export function getImageWidth(container: Locator): Promise<number> {
  return container
    .locator('img')
    .last()
    .evaluate((image: HTMLImageElement) => image.naturalWidth);
}
