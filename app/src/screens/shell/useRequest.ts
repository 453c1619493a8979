import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useRef, useState } from 'react';
import { RequestFailure, isFailure, type Failure } from '../../helpers/http/failure';
import { useOptionalAccount } from '../../store/useAccount';

type Work = () => Promise<unknown>;

export interface TrackedRequest {
  isBusy: boolean;
  failure: Failure | null;
  /** Keeps its identity between renders, so an effect may depend on it. */
  run: (work: Work) => void;
  retry: () => void;
}

/** Follows the latest call to the backend that a screen started. A 402 opens the paywall. */
export function useRequest(): TrackedRequest {
  const navigation = use(NavigationContext);
  const account = useOptionalAccount();
  const [status, setStatus] = useState<Failure | 'busy' | null>(null);
  const latest = useRef<{ work: Work }>(null);

  const run = useCallback(
    (work: Work) => {
      const attempt = { work };
      const settle = (failure: Failure | null): void => {
        if (latest.current === attempt) setStatus(failure);
      };
      const fail = (error: unknown): void => {
        if (!isFailure(error, 'premium'))
          return settle(error instanceof RequestFailure ? error : { kind: 'refused' });
        settle(null);
        void account?.plan.refresh();
        navigation?.navigate('Paywall', { feature: error.feature });
      };
      latest.current = attempt;
      setStatus('busy');
      work().then(() => settle(null), fail);
    },
    [account, navigation],
  );

  return {
    isBusy: status === 'busy',
    failure: status === 'busy' ? null : status,
    run,
    retry: () => void (latest.current && run(latest.current.work)),
  };
}
