/* global globalThis, print */

/** Runs inside Hermes. The outcome is the only output line that starts with `outcomePrefix`. */
export async function runEntry(loadEntry) {
  const { inputJson, outcomePrefix } = globalThis.hermesRequest;
  try {
    const result = await loadEntry().default(JSON.parse(inputJson).input);
    print(outcomePrefix + JSON.stringify({ result }));
  } catch (error) {
    print(outcomePrefix + JSON.stringify({ errorStack: String(error?.stack ?? error) }));
  }
}
