import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { createTelegramLink, type TelegramLink } from '@/services/notifications.service';

export interface TelegramLinkState {
  link: TelegramLink | undefined;
  error: Error | null;
  isExpired: boolean;
  requestLink(): void;
}

/** A mutation, since a query's refetch would replace the code that the user is sending. */
export function useTelegramLink(): TelegramLinkState {
  const { data: link, error, mutate } = useMutation({ mutationFn: createTelegramLink });
  const [expiredLink, setExpiredLink] = useState<TelegramLink>();

  useEffect(() => {
    if (!link) {
      return undefined;
    }
    const timer = setTimeout(() => setExpiredLink(link), link.expiresInSeconds * 1000);
    return () => clearTimeout(timer);
  }, [link]);

  return {
    link,
    error,
    isExpired: link !== undefined && link === expiredLink,
    requestLink: () => mutate(),
  };
}
