// PENDING(icons)
export function Silhouette(_props: { iconKey: string; size: number }): null {
  return null;
}
