import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** Somebody may type a real password into the sandbox, so it too has a key of its own, made at the first start. */
export async function sandboxKey(dataDir: string): Promise<string> {
  const file = join(dataDir, 'encryption.key');
  if (!existsSync(file)) {
    await mkdir(dataDir, { recursive: true });
    await writeFile(file, randomBytes(32).toString('base64'), { mode: 0o600 });
  }
  return readFile(file, 'utf8');
}
