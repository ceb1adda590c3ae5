// PENDING(group)
export default function GroupScreen(): null {
  return null;
}
