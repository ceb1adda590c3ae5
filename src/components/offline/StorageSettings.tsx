import type { ReactElement } from 'react';
import { AreaSection } from './AreaSection';
import { CacheSection } from './CacheSection';

export function StorageSettings(): ReactElement {
  return (
    <>
      <AreaSection />
      <CacheSection />
    </>
  );
}
