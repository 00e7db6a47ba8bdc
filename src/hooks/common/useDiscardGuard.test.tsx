import { getCurrentRoute, renderComponent } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useDiscardGuard } from './useDiscardGuard';

function DirtyEditor() {
  const navigation = useAppNavigation();
  const { allowLeaving } = useDiscardGuard(true);

  function saveChanges() {
    allowLeaving();
    navigation.goBack();
  }

  return (
    <>
      <Button label="Back" onPress={() => navigation.goBack()} />
      <Button label="Save" onPress={saveChanges} />
    </>
  );
}

describe('useDiscardGuard', () => {
  it.each([
    ['Keep editing', 'Component'],
    ['Discard', 'Previous'],
  ])('answers "%s" with route %s', async (answer, routeName) => {
    const { user } = await renderComponent(<DirtyEditor />);
    await user.press(screen.getByRole('button', { name: 'Back' }));

    await user.press(await screen.findByRole('button', { name: answer }));

    expect(getCurrentRoute()?.name).toBe(routeName);
  });

  it('leaves without a question after a save', async () => {
    const { user } = await renderComponent(<DirtyEditor />);

    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(getCurrentRoute()?.name).toBe('Previous');
  });
});
