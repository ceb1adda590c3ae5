import { DOMParser, onErrorStopParsing, type Element } from '@xmldom/xmldom';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { PROJECT_DIRECTORY } from '../runProcess';

export const APPLICATION_ID = 'si.zalaz.app';
export const LINK_SCHEME = 'zalaz';

export function resolveProjectPath(relativePath: string): string {
  return path.resolve(PROJECT_DIRECTORY, relativePath);
}

export function readProjectFile(relativePath: string): string {
  return readFileSync(resolveProjectPath(relativePath), 'utf8');
}

export function readXmlElements(relativePath: string, tagName: string): Element[] {
  const parser = new DOMParser({ onError: onErrorStopParsing });
  const document = parser.parseFromString(readProjectFile(relativePath), 'text/xml');
  return [...document.getElementsByTagName(tagName)];
}

export function assertFileContains(relativePath: string, expectedTexts: readonly string[]): void {
  const content = readProjectFile(relativePath);
  for (const expectedText of expectedTexts) {
    assert(content.includes(expectedText), `${relativePath} must contain ${expectedText}`);
  }
}

export function assertValue(name: string, actual: unknown, expected: unknown): void {
  const message = `${name} must be ${JSON.stringify(expected)}, received ${JSON.stringify(actual)}`;
  assert(isDeepStrictEqual(actual, expected), message);
}
