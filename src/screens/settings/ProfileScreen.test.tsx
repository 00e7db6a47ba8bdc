import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

import type { Role } from '@/api/types';

async function renderProfile(role: Role = 'manager') {
  const app = await renderApp({ role, route: { name: 'Tabs', params: { screen: 'Profile' } } });
  await screen.findByRole('heading', { name: 'Nadia Haddad' });
  return app;
}

describe('Profile', () => {
  it('saves a new display name', async () => {
    const { user } = await renderProfile();
    await user.press(screen.getByRole('button', { name: 'Name, Nadia Haddad' }));
    await user.paste(await screen.findByLabelText('Name'), 'Nadia Berg');

    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByRole('heading', { name: 'Nadia Berg' })).toBeOnTheScreen();
  });

  it('switches the interface to the reading language', async () => {
    const { user } = await renderProfile();
    await user.press(screen.getByRole('button', { name: 'Reading language, English' }));

    await user.press(await screen.findByRole('radio', { name: /Deutsch/ }));

    expect(await screen.findByRole('button', { name: 'Lesesprache, Deutsch' })).toBeOnTheScreen();
  });

  it('changes the theme', async () => {
    const { user } = await renderProfile();
    await user.press(screen.getByRole('button', { name: 'Theme, Automatic' }));

    await user.press(await screen.findByRole('radio', { name: 'Dark' }));

    expect(await screen.findByRole('button', { name: 'Theme, Dark' })).toBeOnTheScreen();
  });

  it('lets an owner rename the workspace', async () => {
    const { user } = await renderProfile('owner');
    await user.press(screen.getByRole('button', { name: 'Workspace, Northwind Studio' }));
    await user.paste(await screen.findByLabelText('Workspace'), 'Atelier');

    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByRole('button', { name: 'Workspace, Atelier' })).toBeOnTheScreen();
  });

  it('signs out after confirmation', async () => {
    const { user } = await renderProfile();
    await user.press(screen.getByRole('button', { name: 'Sign out' }));
    await screen.findByText('Sign out of Crewline?');

    await user.press(screen.getByRole('button', { name: 'Sign out' }));

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
