import type { RouteContract, RouteParams } from '@siteroll/core/api/route';
import { useCallback } from 'react';
import { buildRequest, type RouteInput } from '../../services/api/apiClient';
import { ApiError } from '../../services/api/apiError';
import type { ChangeInput } from '../../services/outbox/change';
import { useAccount } from '../app/useAccount';
import { useSite } from '../sites/useSite';
import type { SiteRouteParams } from './useRouteQuery';

type ChangeRequest<Route extends RouteContract> = Omit<
  RouteInput<Route>,
  'params'
> &
  Pick<ChangeInput, 'label' | 'effects'> & { params?: SiteRouteParams<Route> };

export type SubmitChange = <Route extends RouteContract>(
  route: Route,
  request: ChangeRequest<Route>,
) => Promise<void>;

/** The one way to write to the open site. It resolves when the change is stored on the phone, before it is sent. */
export function useSubmitChange(): SubmitChange {
  const { outbox } = useAccount();
  const siteId = useSite().id;
  return useCallback<SubmitChange>(
    async (route, { label, effects, ...input }) => {
      const issue = route.body?.safeParse(input.body ?? {}).error?.issues[0];
      if (issue) {
        const { message, path } = issue;
        throw new ApiError(400, {
          code: 'invalid_input',
          message,
          fields: { [path.join('.')]: message },
        });
      }
      const params = { ...input.params, siteId } as unknown as RouteParams<
        typeof route
      >;
      await outbox.addChange({
        siteId,
        label,
        effects,
        request: buildRequest(route, { ...input, params }),
      });
    },
    [outbox, siteId],
  );
}
