// PENDING(lists)
export default function EntryDetailScreen(): null {
  return null;
}
