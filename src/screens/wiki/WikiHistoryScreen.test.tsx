import { FakeServer } from '@dev/fakeServer/FakeServer';
import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

import type { Role } from '@/api/types';

async function openFirstRevision(role: Role) {
  const server = new FakeServer({ role });
  const page = server.wiki.addPage({ body: 'First text' });
  server.wiki.savePage(page.id, { title: page.title, body: 'Second text' });
  const route = { name: 'WikiHistory', params: { pageId: page.id } } as const;
  const { user } = await renderApp({ server, route });
  await user.press(await screen.findByRole('button', { name: /^Version 1/ }));
  await screen.findByText('First text');
  return user;
}

it('lists a restored revision as the newest', async () => {
  const user = await openFirstRevision('manager');

  await user.press(await screen.findByRole('button', { name: 'Restore this version' }));
  await user.press(await screen.findByRole('button', { name: 'Restore' }));

  expect(await screen.findByText('Version 3, restored from 1')).toBeOnTheScreen();
});

it('lets an executor read a revision but not restore it', async () => {
  await openFirstRevision('executor');

  expect(screen.queryByRole('button', { name: 'Restore this version' })).not.toBeOnTheScreen();
});
