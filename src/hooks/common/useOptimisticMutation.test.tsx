import { renderComponent } from '@dev/testing/renderApp';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';
import { fetchCurrentUser, updateCurrentUser } from '@/services/session.service';

import { useOptimisticMutation } from './useOptimisticMutation';

const queryKey = ['profile'];

function RenameButton() {
  const queryClient = useQueryClient();
  const { data } = useQuery({ queryKey, queryFn: fetchCurrentUser });
  const { mutate } = useOptimisticMutation({
    mutationFn: (displayName: string) => updateCurrentUser({ displayName }),
    getQueryKeys: () => [queryKey],
    updateCache: (displayName) => queryClient.setQueryData(queryKey, { ...data, displayName }),
  });
  return data && <Button label={data.displayName} onPress={() => mutate('Renamed')} />;
}

describe('useOptimisticMutation', () => {
  it('shows the change before the server answers', async () => {
    const { user, server } = await renderComponent(<RenameButton />);
    server.http.delayNextRequest('PATCH /me');

    await user.press(await screen.findByRole('button'));

    expect(await screen.findByText('Renamed')).toBeOnTheScreen();
  });

  it('restores the cache when the server is unreachable', async () => {
    const { user, server } = await renderComponent(<RenameButton />);
    const button = await screen.findByRole('button');
    server.setReachable(false);

    await user.press(button);

    await screen.findByText('No connection');
    expect(screen.getByText(server.accounts.user.displayName)).toBeOnTheScreen();
  });

  it('shows the reason for a refusal', async () => {
    const { user, server } = await renderComponent(<RenameButton />);
    server.http.refuseNextRequest('PATCH /me', 403, 'not_allowed');

    await user.press(await screen.findByRole('button'));

    expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
  });
});
