import type { List } from '../../types/entry';

// PENDING(exchange)
/** The Export, Import and Share buttons of List detail, with their sheets and dialogs. */
export function ListExchangeActions(_props: { list: List; entryCount: number }): null {
  return null;
}
