import { lazy, Suspense, type ComponentType, type FunctionComponent } from 'react';

/** Loads a view on its first render. Its own boundary keeps the enclosing screen mounted. */
export function createLazyView<Props extends object>(
  loadView: () => Promise<FunctionComponent<Props>>,
): ComponentType<Props> {
  const View: FunctionComponent<Props> = lazy(async () => ({ default: await loadView() }));
  return props => (
    <Suspense>
      <View {...props} />
    </Suspense>
  );
}
