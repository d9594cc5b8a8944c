import { useMutation } from '@tanstack/react-query';
import { invalidateSite } from '../../services/cache/queryClient';
import { useAccount } from '../app/useAccount';
import { useErrorToast } from '../app/useErrorToast';
import { useSite } from '../sites/useSite';

/** Team changes need the response of the server, so they bypass the outbox. The shared scope runs them in order. */
export function useTeamMutation<Variables>(
  sendChange: (variables: Variables) => Promise<unknown>,
) {
  const { queryClient } = useAccount();
  const siteId = useSite().id;
  const showError = useErrorToast();
  return useMutation({
    scope: { id: `team ${siteId}` },
    mutationFn: sendChange,
    onError: showError,
    onSettled: () => invalidateSite(queryClient, siteId),
  });
}
