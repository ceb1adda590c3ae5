// PENDING(lists)
export default function ListsScreen(): null {
  return null;
}
