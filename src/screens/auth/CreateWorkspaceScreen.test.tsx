import { FakeServer } from '@dev/fakeServer/FakeServer';
import { renderApp } from '@dev/testing/renderApp';
import { act, screen } from '@testing-library/react-native';

async function submitWorkspaceName(name: string, server = new FakeServer({ role: null })) {
  const { user } = await renderApp({ server });
  await user.paste(await screen.findByLabelText('Workspace name'), name);
  await user.press(screen.getByRole('button', { name: 'Create workspace' }));
}

describe('Create your workspace', () => {
  it('leads to the first project', async () => {
    await submitWorkspaceName('Fay & Co');

    expect(await screen.findByText('Start your first project')).toBeOnTheScreen();
  });

  it('stays in the workspace when an earlier version of the user arrives late', async () => {
    const server = new FakeServer({ role: null });
    const earlierUser = server.accounts.user;
    await submitWorkspaceName('Fay & Co', server);
    await screen.findByText('Start your first project');

    await act(async () => server.socket.emitEvent('me.updated', earlierUser));

    expect(screen.getByText('Start your first project')).toBeOnTheScreen();
  });

  it('refuses a blank name', async () => {
    await submitWorkspaceName('  ');

    expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  });
});
