// PENDING(geodata)
export async function describePoint(_input: string): Promise<object> {
  return {};
}
