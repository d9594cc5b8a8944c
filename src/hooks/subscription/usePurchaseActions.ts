import type { Plan } from '@siteroll/core/subscriptions/products';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ui';
import type { Billing } from '../../device/billing';
import { invalidateSite } from '../../services/cache/queryClient';
import {
  purchasePlan,
  restorePlan,
  type PurchaseOutcome,
} from '../../services/subscription/purchases';
import type { Tone } from '../../theme';
import { useAccount } from '../app/useAccount';
import { useDescribeError } from '../app/useErrorToast';
import { useSite } from '../sites/useSite';
import { usePendingSlot } from './usePendingPurchase';

/** These outcomes stay on the screen; the others are shown in a toast. */
const noticeTones: Partial<Record<PurchaseOutcome, Tone>> = {
  pending: 'info',
  unconfirmed: 'caution',
  notFound: 'caution',
  otherStoreAccount: 'caution',
  purchaseFailed: 'danger',
  storeUnavailable: 'danger',
};

interface Notice {
  message: string;
  tone: Tone;
  /** The store has a purchase that the server has not verified yet. */
  isAwaitingConfirmation?: boolean;
}

export function usePurchaseActions(billing: Billing) {
  const { t } = useTranslation('subscription');
  const { api, queryClient } = useAccount();
  const siteId = useSite().id;
  const showToast = useToast();
  const describeError = useDescribeError();
  const [pendingSlot, savePendingSlot] = usePendingSlot();
  const [notice, setNotice] = useState<Notice>();
  const context = { billing, api, siteId, savePendingSlot };

  const callbacks = {
    onMutate: () => setNotice(undefined),
    onError: (error: Error) =>
      setNotice({ message: describeError(error).message, tone: 'danger' }),
    async onSuccess(outcome: PurchaseOutcome) {
      // Refetching the site list also requeues the changes that the lapsed site rejected.
      await invalidateSite(queryClient, siteId);
      const message = t(`outcomes.${outcome}`);
      const tone = noticeTones[outcome];
      if (tone) {
        const isAwaitingConfirmation =
          outcome === 'pending' || outcome === 'unconfirmed';
        setNotice({ message, tone, isAwaitingConfirmation });
      } else {
        showToast({ message });
      }
    },
  };
  const purchase = useMutation({
    ...callbacks,
    mutationFn: (plan: Plan) => purchasePlan(context, plan),
  });
  const restore = useMutation({
    ...callbacks,
    mutationFn: () => restorePlan(context),
  });

  const isNoticeObsolete =
    notice?.isAwaitingConfirmation && pendingSlot === null;
  return { purchase, restore, notice: isNoticeObsolete ? undefined : notice };
}
