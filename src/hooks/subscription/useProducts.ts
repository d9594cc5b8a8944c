import { useQuery } from '@tanstack/react-query';
import type { Billing } from '../../device/billing';
import { ACCOUNT_SCOPE } from '../../services/cache/queryKeys';
import { useAccount } from '../app/useAccount';
import { getQueryStatus } from '../data/queryStatus';

/** Not cached, so that the price shown is the store's current one. */
export function useProducts(billing: Billing) {
  const { userId } = useAccount();
  const result = useQuery({
    queryKey: [userId, ACCOUNT_SCOPE, { path: 'billing/products' }],
    queryFn: () => billing.getProducts(),
    gcTime: 0,
    meta: { isPersisted: false },
  });
  return { ...getQueryStatus(result), products: result.data ?? [] };
}
