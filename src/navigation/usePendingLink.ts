import { useCallback, useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { useDevice } from '../device/DeviceContext';
import { parseDeepLink, type DeepLink } from './parseDeepLink';

export interface PendingLink {
  link: DeepLink | null;
  clearLink(): void;
}

/** The latest link from the system or from a reminder. It is kept through sign-in until it is cleared. */
export function usePendingLink(): PendingLink {
  const { notifier } = useDevice();
  const [link, setLink] = useState<DeepLink | null>(null);

  useEffect(() => {
    function handleUrl(url: string | null | undefined) {
      if (url) {
        setLink(parseDeepLink(url));
      }
    }
    void Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', ({ url }) =>
      handleUrl(url),
    );
    const unsubscribeFromTaps = notifier?.subscribeToTaps(handleUrl);
    return () => {
      subscription.remove();
      unsubscribeFromTaps?.();
    };
  }, [notifier]);

  return { link, clearLink: useCallback(() => setLink(null), []) };
}
