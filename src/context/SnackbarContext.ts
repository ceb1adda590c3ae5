import { createContext } from 'react';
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
