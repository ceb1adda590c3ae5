import { createContext, type ReactElement } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface SnackbarRequest {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
  /** Called when the message times out or is replaced without its action having been pressed. */
  onExpire?(): void;
}

type ShowSnackbar = (request: SnackbarRequest) => void;

export const SnackbarContext = createContext<ShowSnackbar | null>(null);

export function useSnackbar(): ShowSnackbar {
  return useRequiredContext(SnackbarContext, 'SnackbarHost');
}

interface SnackbarOutletState {
  snackbar: ReactElement | null;
  /** Suppresses the host's own display until the returned function is called. */
  registerOutlet(): () => void;
}

export const SnackbarOutletContext = createContext<SnackbarOutletState | null>(null);
