import { FakeServer } from '@dev/fakeServer/FakeServer';
import { getCurrentRoute, renderApp } from '@dev/testing/renderApp';
import { act, screen, waitFor } from '@testing-library/react-native';

import type { Role } from '@/api/types';
import type { RelatedTask, WikiPage } from '@/services/wiki.service';

const BODY = 'Intro\n\n## Deploy\n\nTag the release.\n\n## Roll back\n\nUse the old tag.';
const TRANSLATION = {
  displayTitle: 'Handbuch',
  displayBody: '## Bereitstellen\n\n## Zurückrollen',
  translationStatus: 'translated',
} as const;
const TASK: RelatedTask = {
  id: 'task-1',
  projectId: 'project-1',
  title: 'Fix login',
  displayTitle: 'Fix login',
  status: 'review',
};

async function renderPage(
  fields: Partial<WikiPage> = {},
  { headingSlug, role = 'manager' }: { headingSlug?: string; role?: Role } = {},
) {
  const server = new FakeServer({ role });
  const page = server.wiki.addPage({ body: BODY, ...fields });
  const route = { name: 'WikiPage', params: { pageId: page.id, headingSlug } } as const;
  const app = await renderApp({ server, route });
  await screen.findByRole('button', { name: 'Page actions' });
  return { ...app, server, page };
}

describe('sections', () => {
  it('highlights the linked heading', async () => {
    await renderPage({}, { headingSlug: 'roll-back' });

    expect(await screen.findByTestId('highlighted-heading')).toHaveTextContent('Roll back');
  });

  it('says when the linked heading is gone', async () => {
    await renderPage({}, { headingSlug: 'ship' });

    expect(await screen.findByText('Section no longer exists')).toBeOnTheScreen();
  });

  it('highlights the heading chosen in the contents', async () => {
    const { user } = await renderPage();

    await user.press(screen.getByRole('button', { name: 'Contents' }));
    await user.press(await screen.findByRole('button', { name: 'Deploy' }));

    expect(await screen.findByTestId('highlighted-heading')).toHaveTextContent('Deploy');
  });
});

describe('links', () => {
  it('opens a task from the text', async () => {
    const body = 'Wait for [the fix](crewline://tasks/task-1).';
    const { user } = await renderPage({ body, relatedTasks: [TASK] });

    await user.press(await screen.findByRole('link', { name: 'the fix, Review' }));

    expect(getCurrentRoute()).toMatchObject({ name: 'TaskDetail', params: { taskId: 'task-1' } });
  });

  it('shows a masked task as plain text', async () => {
    await renderPage({ body: '[Private task](crewline://tasks/private)' });

    expect(await screen.findByText('Private task')).toBeOnTheScreen();
    expect(screen.queryByRole('link')).not.toBeOnTheScreen();
  });

  it('makes links only of the allowed schemes', async () => {
    const urls = ['https://example.com', 'mailto:a@example.com', 'tel:123', 'intent://scan'];

    await renderPage({ body: urls.map((url, index) => `[Link ${index}](${url})`).join(' ') });

    expect(await screen.findAllByRole('link')).toHaveLength(2);
  });

  it('shows raw HTML as text', async () => {
    await renderPage({ body: '<b>Bold</b>' });

    expect(await screen.findByText('<b>Bold</b>')).toBeOnTheScreen();
  });
});

describe('translation', () => {
  it('finds a section of a translation by the original slug', async () => {
    await renderPage(TRANSLATION, { headingSlug: 'roll-back' });

    expect(await screen.findByTestId('highlighted-heading')).toHaveTextContent('Zurückrollen');
  });

  it('shows the original on request', async () => {
    const { user } = await renderPage(TRANSLATION);

    await user.press(await screen.findByRole('button', { name: 'Show original' }));

    expect(await screen.findByText('Tag the release.')).toBeOnTheScreen();
  });
});

it('shows a revision that someone else saves', async () => {
  const { server, page } = await renderPage();

  const savedPage = server.wiki.savePage(page.id, { title: page.title, body: 'New text' });
  await act(async () => server.socket.emitEvent('wiki_page.updated', savedPage));

  expect(await screen.findByText('New text')).toBeOnTheScreen();
});

it('says when the open page is deleted', async () => {
  const { server, page } = await renderPage();

  await act(async () => server.wiki.deletePage(page.id));

  expect(await screen.findByText('This page is no longer available')).toBeOnTheScreen();
});

it('offers a client no editing, history or deletion', async () => {
  const { user } = await renderPage({ isSharedWithClient: true }, { role: 'client' });
  expect(screen.queryByRole('button', { name: 'Edit page' })).not.toBeOnTheScreen();

  await user.press(screen.getByRole('button', { name: 'Page actions' }));

  await screen.findByRole('button', { name: 'Copy link' });
  expect(screen.queryByRole('button', { name: /history|Delete/ })).not.toBeOnTheScreen();
});

it('deletes the page after confirmation', async () => {
  const { server, user } = await renderPage();

  await user.press(screen.getByRole('button', { name: 'Page actions' }));
  await user.press(await screen.findByRole('button', { name: 'Delete page' }));
  await user.press(await screen.findByRole('button', { name: 'Delete' }));

  await waitFor(() => expect(getCurrentRoute()?.name).not.toBe('WikiPage'));
  expect(server.http.getRequests('DELETE /wiki/:id')).toHaveLength(1);
});
