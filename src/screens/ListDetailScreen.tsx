// PENDING(lists)
export default function ListDetailScreen(): null {
  return null;
}
