import type { ComponentType } from 'react';
import { SignInNeeded } from '../../screens/account/SignInNeeded';
import { useOptionalAccount } from '../../store/useAccount';

/** Asks a guest to sign in, then shows the screen that they were opening. */
export function requireAccount(Guarded: ComponentType): ComponentType {
  return function AccountGuard() {
    return useOptionalAccount() ? <Guarded /> : <SignInNeeded />;
  };
}
