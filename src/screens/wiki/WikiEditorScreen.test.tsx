import { FakeServer } from '@dev/fakeServer/FakeServer';
import { getCurrentRoute, navigateTo, renderApp } from '@dev/testing/renderApp';
import { act, screen, waitFor } from '@testing-library/react-native';

import type { WikiPage } from '@/services/wiki.service';

const findButton = (name: string) => screen.findByRole('button', { name });
const findBodyInput = () => screen.findByLabelText('Page text');

async function renderEditor(fields: Partial<WikiPage> = {}) {
  const server = new FakeServer();
  const page = server.wiki.addPage({ body: 'Original', ...fields });
  const route = { name: 'WikiEditor', params: { pageId: page.id } } as const;
  return { ...(await renderApp({ server, route })), server, page, route };
}

async function renderEditorWithChanges() {
  const editor = await renderEditor();
  await editor.user.paste(await findBodyInput(), 'Mine');
  return editor;
}

async function renderConflict() {
  const editor = await renderEditorWithChanges();
  editor.server.wiki.savePage(editor.page.id, { title: 'Release handbook', body: 'Theirs' });
  await editor.user.press(await findButton('Save'));
  await screen.findByRole('button', { name: 'Save my version' });
  return editor;
}

function waitUntilClosed() {
  return waitFor(() => expect(getCurrentRoute()?.name).not.toBe('WikiEditor'));
}

it('opens a new page after creating it', async () => {
  const { user } = await renderApp({ route: { name: 'WikiEditor', params: undefined } });

  await user.paste(await screen.findByLabelText('Page title'), 'Notes');
  await user.press(await findButton('Save'));

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('WikiPage'));
  expect(await screen.findByRole('heading', { name: 'Notes' })).toBeOnTheScreen();
});

it('asks for a title', async () => {
  const { user } = await renderApp({ route: { name: 'WikiEditor', params: undefined } });

  await user.press(await findButton('Save'));

  expect(await screen.findByText('Give the page a title.')).toBeOnTheScreen();
});

it('names the limit of an oversize page', async () => {
  const { user } = await renderEditor();

  await user.paste(await findBodyInput(), 'x'.repeat(200_001));
  await user.press(await findButton('Save'));

  expect(await screen.findByText(/up to 200,000 characters/)).toBeOnTheScreen();
});

it('opens the original of a translated page', async () => {
  await renderEditor({ displayBody: 'Übersetzung', translationStatus: 'translated' });

  expect(await findBodyInput()).toHaveDisplayValue('Original');
});

it('previews text formatted with the toolbar', async () => {
  const { user } = await renderEditor();

  await user.press(await findButton('Heading'));
  await user.press(screen.getByRole('tab', { name: 'Preview' }));

  expect(await screen.findByRole('heading', { name: 'Original' })).toBeOnTheScreen();
});

it('disables saving while offline', async () => {
  const { setDeviceOnline } = await renderEditorWithChanges();

  await setDeviceOnline(false);

  expect(await findButton('Save')).toBeDisabled();
});

it('keeps the text when a save fails', async () => {
  const { user, server } = await renderEditorWithChanges();
  server.http.dropNextRequest('PATCH /wiki/:id');

  await user.press(await findButton('Save'));

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(await findBodyInput()).toHaveDisplayValue('Mine');
});

it('saves the text as a new page after someone deletes the page', async () => {
  const { user, server, page } = await renderEditorWithChanges();
  await act(async () => server.wiki.deletePage(page.id));
  await screen.findByText(/Someone deleted this page/);

  await user.press(await findButton('Save'));

  await waitUntilClosed();
  expect(server.http.getRequests('POST /wiki')).toMatchObject([{ body: { body: 'Mine' } }]);
});

describe('draft', () => {
  it.each([
    ['Keep draft', 'Mine'],
    ['Discard changes', 'Original'],
  ])('after "%s", reopens with "%s"', async (choice, expectedBody) => {
    const { user, route } = await renderEditorWithChanges();
    await user.press(await findButton('Close'));
    await user.press(await findButton(choice));
    await waitUntilClosed();

    await navigateTo(route);

    expect(await findBodyInput()).toHaveDisplayValue(expectedBody);
  });

  it('is deleted by a save', async () => {
    const { user, route } = await renderEditorWithChanges();
    await user.press(await findButton('Save'));
    await waitUntilClosed();

    await navigateTo(route);

    await findBodyInput();
    expect(screen.queryByText('Draft restored')).not.toBeOnTheScreen();
  });

  it('is in conflict with a revision saved after it', async () => {
    const { user, server, page, route } = await renderEditorWithChanges();
    await user.press(await findButton('Close'));
    await user.press(await findButton('Keep draft'));
    await waitUntilClosed();
    server.wiki.savePage(page.id, { title: page.title, body: 'Theirs' });

    await navigateTo(route);

    expect(await screen.findByText('Updated by someone else')).toBeOnTheScreen();
  });
});

describe('conflict', () => {
  it('can be resolved by saving over the newer revision', async () => {
    const { user, server, page } = await renderConflict();

    await user.press(await findButton('Save my version'));

    await waitUntilClosed();
    expect(server.wiki.getPage(page.id).body).toBe('Mine');
  });

  it('can be resolved by taking the newer revision', async () => {
    const { user } = await renderConflict();

    await user.press(await findButton('Discard my changes'));

    expect(await findBodyInput()).toHaveDisplayValue('Theirs');
  });
});

it('disables saving after a demotion to executor', async () => {
  const { server } = await renderEditorWithChanges();

  await act(async () => server.accounts.updateUser({ role: 'executor' }));

  expect(await screen.findByText(/^Your role has changed/)).toBeOnTheScreen();
  expect(await findButton('Save')).toBeDisabled();
});
