import { backUp } from '../db/backup';
import { existingDatabaseUrl } from './operator-database';

export async function backupCommand(file: string): Promise<void> {
  await backUp(existingDatabaseUrl(), file);
  console.log(`Backed up to ${file}`);
}
