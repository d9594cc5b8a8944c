import { siteRoutes } from '@siteroll/core/contracts/sites';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useAccount } from '../app/useAccount';
import { useSite } from './useSite';

/** The notes live only in component state, never in the query cache or the outbox. `notes` is null while hidden. */
export function useSecretNotes() {
  const { api } = useAccount();
  const params = { siteId: useSite().id };
  const [notes, setNotes] = useState<string | null>(null);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      setNotes(null),
    );
    return () => subscription.remove();
  }, []);

  const reveal = useMutation({
    async mutationFn() {
      const { secretNotes } = await api.callRoute(siteRoutes.getSecretNotes, {
        params,
      });
      setNotes(secretNotes);
    },
  });

  async function saveNotes(body: { secretNotes: string }) {
    await api.callRoute(siteRoutes.setSecretNotes, { params, body });
    setNotes(body.secretNotes);
  }

  return {
    notes,
    isLoading: reveal.isPending,
    error: reveal.error,
    revealNotes: () => reveal.mutate(),
    hideNotes: () => setNotes(null),
    saveNotes,
  };
}
