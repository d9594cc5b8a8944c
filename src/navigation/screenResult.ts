import { useEffect, useRef } from 'react';
import { createId } from '../services/createId';
import { useAppNavigation } from './routes';

/** Lets a caller await a screen's result. Route params must be serializable, so they carry only a request id. */
export function createResultChannel<Result>() {
  const resolvers = new Map<string, (result: Result | null) => void>();
  return {
    requestResult(
      openScreen: (requestId: string) => void,
    ): Promise<Result | null> {
      return new Promise(resolve => {
        const requestId = createId();
        resolvers.set(requestId, resolve);
        openScreen(requestId);
      });
    },
    resolveRequest(requestId: string, result: Result | null): void {
      resolvers.get(requestId)?.(result);
      resolvers.delete(requestId);
    },
  };
}

/**
 * Returns a function that closes the screen with a result. The request resolves
 * when the screen unmounts, with null if it was left in any other way.
 */
export function useCloseWithResult<Result>(
  channel: ReturnType<typeof createResultChannel<Result>>,
  requestId: string,
): (result: Result) => void {
  const navigation = useAppNavigation();
  const resultRef = useRef<Result | null>(null);

  useEffect(
    () => () => channel.resolveRequest(requestId, resultRef.current),
    [channel, requestId],
  );

  return result => {
    resultRef.current = result;
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
