import { FakeServer } from '@dev/fakeServer/FakeServer';
import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

async function submitWorkspaceName(name: string) {
  const { user } = await renderApp({ server: new FakeServer({ role: null }) });
  await user.paste(await screen.findByLabelText('Workspace name'), name);
  await user.press(screen.getByRole('button', { name: 'Create workspace' }));
}

describe('Create your workspace', () => {
  it('leads to the first project', async () => {
    await submitWorkspaceName('Fay & Co');

    expect(await screen.findByText('Start your first project')).toBeOnTheScreen();
  });

  it('refuses a blank name', async () => {
    await submitWorkspaceName('  ');

    expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  });
});
