import { renderComponent } from '@dev/testing/renderApp';
import { FlashList } from '@shopify/flash-list';
import { screen } from '@testing-library/react-native';

import { QueryView } from '@/components/common/QueryView';
import { AppText } from '@/components/ui/AppText';

import { useMemberEvents, useMembers } from './useMembers';

function MemberNames() {
  useMemberEvents();
  return (
    <QueryView query={useMembers()} skeleton={null}>
      {(members) => (
        <FlashList
          data={members}
          renderItem={({ item }) => <AppText>{item.displayName}</AppText>}
        />
      )}
    </QueryView>
  );
}

describe('member directory', () => {
  it('follows a rename', async () => {
    const { server } = await renderComponent(<MemberNames />);
    await screen.findByText('Jonas Weber');

    server.accounts.updateMember(server.accounts.executor, { displayName: 'Jonas Berg' });

    expect(await screen.findByText('Jonas Berg')).toBeOnTheScreen();
  });
});
