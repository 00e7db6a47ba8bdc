import '@/locales/i18n';

import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { type ReactNode, useState } from 'react';
import { BackHandler } from 'react-native';

import { AppText } from './AppText';
import { useConfirm } from './ConfirmProvider';
import { MultiOptionSheet } from './MultiOptionSheet';
import { OverlayProvider } from './OverlayProvider';
import { Sheet } from './Sheet';
import { useToast } from './ToastProvider';

const renderOptions = { wrapper: OverlayProvider };

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function createSheet(isOpen: boolean, onClosed?: () => void): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={jest.fn()} onClosed={onClosed}>
      <AppText>Sheet content</AppText>
    </Sheet>
  );
}

describe('Sheet', () => {
  it('hides its content as soon as it closes', () => {
    render(<>{createSheet(true)}</>, renderOptions);

    screen.rerender(<>{createSheet(false)}</>);

    expect(screen.queryByText('Sheet content')).toBeNull();
  });

  it('calls onClosed after the exit animation', () => {
    const onClosed = jest.fn();
    render(<>{createSheet(true, onClosed)}</>, renderOptions);

    screen.rerender(<>{createSheet(false, onClosed)}</>);
    act(() => jest.advanceTimersByTime(1000));

    expect(onClosed).toHaveBeenCalledTimes(1);
  });

  it('stays open when reopened during its exit animation', () => {
    render(<>{createSheet(true)}</>, renderOptions);

    screen.rerender(<>{createSheet(false)}</>);
    screen.rerender(<>{createSheet(true)}</>);
    act(() => jest.advanceTimersByTime(1000));

    expect(screen.getByText('Sheet content')).toBeOnTheScreen();
  });

  it('closes only the top sheet on Android back', () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const onClose = jest.fn();
    render(
      <>
        <Sheet isOpen onClose={() => onClose('lower')}>
          {null}
        </Sheet>
        <Sheet isOpen onClose={() => onClose('upper')}>
          {null}
        </Sheet>
      </>,
      renderOptions,
    );

    addListener.mock.calls.forEach(([, listener]) =>
      listener({ type: 'hardwareBackPress', timeStamp: 0 }),
    );

    expect(onClose.mock.calls).toEqual([['upper']]);
  });
});

describe('MultiOptionSheet', () => {
  function AssigneeSheet() {
    const [values, setValues] = useState<string[]>([]);
    return (
      <MultiOptionSheet
        isOpen
        onChange={setValues}
        onClose={jest.fn()}
        options={[
          { value: 'lucia', label: 'Lucía' },
          { value: 'jonas', label: 'Jonas' },
        ]}
        searchPlaceholder="Search people"
        selectedValues={values}
        title="Assignees"
      />
    );
  }

  it('checks a pressed option', () => {
    render(<AssigneeSheet />, renderOptions);

    fireEvent.press(screen.getByRole('checkbox', { name: 'Jonas' }));

    expect(screen.getByRole('checkbox', { name: 'Jonas' })).toBeChecked();
  });

  it('filters options regardless of case and diacritics', () => {
    render(<AssigneeSheet />, renderOptions);

    fireEvent.changeText(screen.getByLabelText('Search people'), 'LUCIA');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Lucía');
  });
});

describe('useConfirm', () => {
  it.each([
    ['Delete', true],
    ['Cancel', false],
    ['Close', false],
  ])('resolves a press on %s to %s', async (name, expected) => {
    const { result } = renderHook(useConfirm, renderOptions);
    const onResolved = jest.fn();
    act(
      () => void result.current({ title: 'Delete task?', confirmLabel: 'Delete' }).then(onResolved),
    );

    await act(async () => fireEvent.press(screen.getByRole('button', { name })));

    expect(onResolved).toHaveBeenCalledWith(expected);
  });
});

describe('useToast', () => {
  it('runs the action of a toast', () => {
    const { result } = renderHook(useToast, renderOptions);
    const onPress = jest.fn();
    act(() => result.current.showSuccess('Task closed', { label: 'Undo', onPress }));

    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('removes a toast after its timeout', () => {
    const { result } = renderHook(useToast, renderOptions);
    act(() => result.current.showError('Not allowed'));

    act(() => jest.advanceTimersByTime(5000));

    expect(screen.queryByText('Not allowed')).toBeNull();
  });
});
