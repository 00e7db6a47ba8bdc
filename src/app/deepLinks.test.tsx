import { getCurrentRoute, renderApp } from '@dev/testing/renderApp';
import { submitCredentials } from '@dev/testing/submitCredentials';
import { act, screen, waitFor } from '@testing-library/react-native';

import { openDeepLink } from '@/navigation/deepLinks';
import { navigationRef } from '@/navigation/navigationRef';

function getStackRouteNames(): string[] | undefined {
  return navigationRef.getRootState()?.routes.map((route) => route.name);
}

describe('deep links', () => {
  it.each([
    ['tasks/t1?tab=thread', 'TaskDetail', { taskId: 't1', tab: 'thread' }],
    ['conversations/c1?messageId=m1', 'Conversation', { conversationId: 'c1', messageId: 'm1' }],
    ['conversations/c1/replies/m1', 'ReplyThread', { conversationId: 'c1', parentId: 'm1' }],
    [
      `wiki/p1?headingSlug=${encodeURIComponent('¿qué-pasa?-(ci/cd)')}`,
      'WikiPage',
      { pageId: 'p1', headingSlug: '¿qué-pasa?-(ci/cd)' },
    ],
  ])('opens %s', async (path, name, params) => {
    await renderApp({ initialUrl: `crewline://${path}` });

    expect(getCurrentRoute()).toEqual({ name, params });
  });

  it('keeps the tabs beneath the linked screen', async () => {
    await renderApp({ initialUrl: 'crewline://tasks/t1' });

    expect(getStackRouteNames()).toEqual(['Tabs', 'TaskDetail']);
  });

  it('closes a sheet of the screen that it covers', async () => {
    const { user } = await renderApp({ route: { name: 'Tabs', params: { screen: 'Profile' } } });
    await user.press(await screen.findByRole('button', { name: /^Theme/ }));

    await act(async () => openDeepLink('crewline://tasks/t1'));

    expect(screen.queryByRole('radio', { name: 'Dark' })).not.toBeOnTheScreen();
  });

  it('continues after sign-in', async () => {
    const { user } = await renderApp({ isSignedIn: false, initialUrl: 'crewline://tasks/t1' });

    await submitCredentials(user);

    await waitFor(() => expect(getStackRouteNames()).toEqual(['Tabs', 'TaskDetail']));
  });

  it('opens the Inbox for an unknown link', async () => {
    await renderApp({ initialUrl: 'crewline://unknown/%E0' });

    expect(getCurrentRoute()?.name).toBe('Inbox');
  });
});
