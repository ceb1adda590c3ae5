/** Returns the `d` attribute of an Iconify icon whose `body` is a single path element. */
export function extractPathData({ body }: { body: string }): string {
  const pathData = /^<path [^>]*\bd="([^"]+)"\/>$/.exec(body)?.[1];
  if (pathData === undefined) {
    throw new Error(`Icon body must be a single path element, received: ${body}`);
  }
  return pathData;
}
