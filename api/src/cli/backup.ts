import { backUp } from '../db/backup';
import { existingDatabaseUrl } from './operator-database';

export async function backupCommand(file: string): Promise<void> {
  await backUp(await existingDatabaseUrl(), file);
  console.log(`Backed up to ${file}`);
}
