import { FakeServer } from '@dev/fakeServer/FakeServer';
import { renderApp } from '@dev/testing/renderApp';
import { act, screen, waitFor } from '@testing-library/react-native';

function renderList(server: FakeServer) {
  return renderApp({ server, route: { name: 'Tabs', params: { screen: 'WikiTab' } } });
}

it('invites an editor to write the first page', async () => {
  await renderList(new FakeServer());

  expect(await screen.findByRole('button', { name: 'Write the first page' })).toBeOnTheScreen();
});

it('offers an executor no new page', async () => {
  await renderList(new FakeServer({ role: 'executor' }));

  await screen.findByText('No pages yet');
  expect(screen.queryByRole('button', { name: 'New page' })).not.toBeOnTheScreen();
});

it('marks a page that a client can read', async () => {
  const server = new FakeServer();
  server.wiki.addPage({ isSharedWithClient: true });

  await renderList(server);

  expect(await screen.findByText('Shared with a client')).toBeOnTheScreen();
});

it('narrows the list to the search', async () => {
  const server = new FakeServer();
  server.wiki.addPage({ title: 'Release handbook' });
  server.wiki.addPage({ title: 'Photo guidelines' });
  const { user } = await renderList(server);
  await screen.findByText('Release handbook');

  await user.paste(screen.getByRole('searchbox', { name: 'Search pages' }), 'photo');

  await waitFor(() => expect(screen.queryByText('Release handbook')).not.toBeOnTheScreen());
  expect(screen.getByText('Photo guidelines')).toBeOnTheScreen();
});

it('removes a page that someone else deletes', async () => {
  const server = new FakeServer();
  const page = server.wiki.addPage();
  await renderList(server);
  await screen.findByText(page.title);

  await act(async () => server.wiki.deletePage(page.id));

  expect(await screen.findByText('No pages yet')).toBeOnTheScreen();
});
