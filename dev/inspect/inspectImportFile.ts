// PENDING(exchange)
export async function inspectImportFile(_filePath: string): Promise<object> {
  return {};
}
