import { FakeServer } from '@dev/fakeServer/FakeServer';
import { renderComponent } from '@dev/testing/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

import type { Role } from '@/api/types';

import { WikiLinksField } from './WikiLinksField';

async function renderField({ role = 'manager' as Role, isSharedWithClient = false } = {}) {
  const server = new FakeServer({ role });
  const page = server.wiki.addPage({ body: '## Deploy' });
  const onChange = jest.fn();
  const { user } = await renderComponent(
    <WikiLinksField isSharedWithClient={isSharedWithClient} onChange={onChange} value={[]} />,
    { server },
  );

  async function chooseTarget(name: string): Promise<void> {
    await user.press(await screen.findByRole('button', { name: 'Attach wiki link' }));
    await user.press(await screen.findByRole('button', { name: /^Release handbook/ }));
    await user.press(await screen.findByRole('button', { name }));
  }
  return { page, onChange, chooseTarget };
}

it.each([
  ['Whole page', null],
  ['Deploy', 'deploy'],
])('attaches "%s"', async (name, headingSlug) => {
  const { page, onChange, chooseTarget } = await renderField();

  await chooseTarget(name);

  const expectedLink = expect.objectContaining({ pageId: page.id, headingSlug });
  await waitFor(() => expect(onChange).toHaveBeenCalledWith([expectedLink]));
});

it('says what a client will read before attaching', async () => {
  const { onChange, chooseTarget } = await renderField({ isSharedWithClient: true });

  await chooseTarget('Deploy');

  expect(await screen.findByText(/read all of “Release handbook”/)).toBeOnTheScreen();
  expect(onChange).not.toHaveBeenCalled();
});

it('does not let an executor attach a page to a task that a client sees', async () => {
  await renderField({ role: 'executor', isSharedWithClient: true });

  expect(await screen.findByRole('button', { name: 'Attach wiki link' })).toBeDisabled();
});
