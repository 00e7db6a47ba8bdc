import { renderComponent } from '@dev/testing/renderApp';
import { useQuery } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import type { Schema } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useCurrentUser, useSessionActions } from '@/contexts/SessionContext';

import { usePendingTranslationRefetch } from './usePendingTranslationRefetch';
import { useReadingLanguageRefetch } from './useReadingLanguageRefetch';

const LONGER_THAN_REFETCH_DELAY_MS = 10_000;

function createPage(displayText: string, translationStatus: Schema<'TranslationStatus'>) {
  return { items: [{ displayText, translationStatus }] };
}

type FetchPage = () => Promise<ReturnType<typeof createPage>>;

function MessageHost({ fetchPage }: { fetchPage: FetchPage }): ReactNode {
  useReadingLanguageRefetch();
  usePendingTranslationRefetch();
  const user = useCurrentUser();
  const { updateUser } = useSessionActions();
  const { data } = useQuery({ queryKey: ['host'], queryFn: fetchPage });

  return (
    <>
      <AppText>{data?.items[0]?.displayText}</AppText>
      <Button label="German" onPress={() => updateUser({ ...user, readLanguage: 'de' })} />
    </>
  );
}

async function renderHost(firstPage: ReturnType<typeof createPage>) {
  const fetchPage = jest.fn().mockResolvedValue(firstPage);
  const { user } = await renderComponent(<MessageHost fetchPage={fetchPage} />);
  await screen.findByText('Hello');
  fetchPage.mockClear();
  return { fetchPage, user };
}

function advancePastRefetchDelay(): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(LONGER_THAN_REFETCH_DELAY_MS));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('refetches open queries when the reading language changes', async () => {
  const { fetchPage, user } = await renderHost(createPage('Hello', 'none'));
  fetchPage.mockResolvedValue(createPage('Hallo', 'translated'));

  await user.press(screen.getByRole('button', { name: 'German' }));

  expect(await screen.findByText('Hallo')).toBeOnTheScreen();
});

it('refetches a response whose translation event was missed', async () => {
  const { fetchPage } = await renderHost(createPage('Hello', 'pending'));
  fetchPage.mockResolvedValue(createPage('Hallo', 'translated'));

  await advancePastRefetchDelay();

  expect(screen.getByText('Hallo')).toBeOnTheScreen();
});

it.each([
  ['pending', 1],
  ['unavailable', 0],
] as const)('refetches a response that stays %s %i times', async (status, expectedCount) => {
  const { fetchPage } = await renderHost(createPage('Hello', status));

  await advancePastRefetchDelay();

  expect(fetchPage).toHaveBeenCalledTimes(expectedCount);
});
