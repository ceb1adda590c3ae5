import { Suspense, type ReactElement } from 'react';
import { LoadingState } from '../components/common/LoadingState';

/** Screens are loaded lazily, so that start-up evaluates only what the first screen needs. */
export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <Suspense fallback={<LoadingState />}>{children}</Suspense>;
}
