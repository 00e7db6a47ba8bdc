import { renderComponent } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

import { TranslationToggle } from './TranslationToggle';

describe('TranslationToggle', () => {
  it.each([
    [false, 'Show original'],
    [true, 'Show translation'],
  ])('with isShowingOriginal %s, toggles through "%s"', async (isShowingOriginal, name) => {
    const onToggle = jest.fn();
    const { user } = await renderComponent(
      <TranslationToggle
        isShowingOriginal={isShowingOriginal}
        onToggle={onToggle}
        status="translated"
      />,
    );

    await user.press(screen.getByRole('button', { name }));

    expect(onToggle).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['pending', 'Translating…'],
    ['unavailable', 'Translation unavailable'],
  ] as const)('shows status %s as a label without a button', async (status, label) => {
    await renderComponent(
      <TranslationToggle isShowingOriginal={false} onToggle={jest.fn()} status={status} />,
    );

    expect(screen.getByText(label)).toBeOnTheScreen();
    expect(screen.queryByRole('button')).not.toBeOnTheScreen();
  });

  it('shows nothing for text that needs no translation', async () => {
    await renderComponent(
      <TranslationToggle isShowingOriginal={false} onToggle={jest.fn()} status="none" />,
    );

    expect(screen.queryByText(/original|translat/i)).not.toBeOnTheScreen();
  });
});
