import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useDevice } from '../../device/DeviceContext';
import { invalidateSite } from '../../services/cache/queryClient';
import { confirmPendingPurchase } from '../../services/subscription/purchases';
import { useAccount } from '../app/useAccount';
import { useSiteState } from '../app/useStoredState';
import { useSite } from '../sites/useSite';

export function usePendingSlot() {
  return useSiteState<number | null>('pendingPurchaseSlot', null);
}

/** Submits an interrupted or delayed purchase when the site opens, and when the app returns to the foreground or reconnects. */
export function usePendingPurchase(): void {
  const { billing } = useDevice();
  const { api, queryClient } = useAccount();
  const siteId = useSite().id;
  const [pendingSlot, savePendingSlot] = usePendingSlot();

  const confirmPurchase = useEffectEvent(async () => {
    if (!billing || pendingSlot === null) {
      return;
    }
    try {
      const context = { billing, api, siteId, savePendingSlot };
      if (await confirmPendingPurchase(context, pendingSlot)) {
        await invalidateSite(queryClient, siteId);
      }
    } catch (error) {
      console.warn('Failed to confirm a pending purchase', error);
    }
  });

  useEffect(() => {
    void confirmPurchase();
    const unsubscribeFunctions = [
      focusManager.subscribe(isFocused => isFocused && confirmPurchase()),
      onlineManager.subscribe(isOnline => isOnline && confirmPurchase()),
    ];
    return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  }, [siteId]);
}
