// PENDING(editor)
export default function EntryEditorScreen(): null {
  return null;
}
