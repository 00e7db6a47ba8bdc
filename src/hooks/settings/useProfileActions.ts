import { useMutation } from '@tanstack/react-query';

import { useCurrentUser, useSessionActions } from '@/contexts/SessionContext';
import { useErrorToast } from '@/hooks/common/useErrorToast';
import { updateCurrentUser } from '@/services/session.service';
import { renameWorkspace } from '@/services/team.service';

interface ProfileActions {
  saveDisplayName: (displayName: string) => Promise<void>;
  saveWorkspaceName: (name: string) => Promise<void>;
  changeReadLanguage: (readLanguage: string) => void;
}

export function useProfileActions(): ProfileActions {
  const user = useCurrentUser();
  const { updateUser } = useSessionActions();

  // Not optimistic: open screens refetch on the change, and need the server to know the language.
  const languageChange = useMutation({
    mutationFn: (readLanguage: string) => updateCurrentUser({ readLanguage }),
    onSuccess: (savedUser) => updateUser(savedUser),
    onError: useErrorToast(),
  });

  return {
    saveDisplayName: async (displayName) => updateUser(await updateCurrentUser({ displayName })),
    saveWorkspaceName: async (name) =>
      updateUser({ ...user, workspace: await renameWorkspace(name) }),
    changeReadLanguage: languageChange.mutate,
  };
}
