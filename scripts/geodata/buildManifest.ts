import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import type { GeodataConfig } from './geodataConfig';
import { isUrl } from './readSource';
import { writeFileAtomically } from './writeFileAtomically';

interface BuildManifest {
  encoderHash: string;
  sourceVersion: string;
}

/** Changes with the build scripts and the data format. */
function getEncoderHash(): string {
  const hash = createHash('sha256');
  const scriptNames = readdirSync(__dirname).filter(name => name.endsWith('.ts'));
  for (const relativePath of [...scriptNames, '../../src/platform/groundData.ts']) {
    hash.update(readFileSync(path.join(__dirname, relativePath)));
  }
  return hash.digest('hex');
}

function getSourceVersion(source: string): string {
  if (isUrl(source)) {
    return source;
  }
  const stats = statSync(source, { throwIfNoEntry: false });
  return `${path.resolve(source)} ${stats?.size} ${stats?.mtimeMs}`;
}

export function writeManifest({ manifestPath }: GeodataConfig, source: string): void {
  const manifest: BuildManifest = {
    encoderHash: getEncoderHash(),
    sourceVersion: getSourceVersion(source),
  };
  writeFileAtomically(manifestPath, JSON.stringify(manifest));
}

/** Without a `source`, output that the current scripts built from any source is current. */
export function isOutputCurrent(config: GeodataConfig, source: string | undefined): boolean {
  if (!existsSync(config.outputPath) || !existsSync(config.manifestPath)) {
    return false;
  }
  const manifest: BuildManifest = JSON.parse(readFileSync(config.manifestPath, 'utf8'));
  return (
    manifest.encoderHash === getEncoderHash() &&
    (source === undefined || manifest.sourceVersion === getSourceVersion(source))
  );
}
