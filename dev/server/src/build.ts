import { exec } from 'node:child_process';
import { promisify } from 'node:util';

export const ROOT = new URL('../../../', import.meta.url);

export async function buildWorkspace(workspace: 'office' | 'server'): Promise<void> {
  await promisify(exec)(`npm run build -w ${workspace}`, { cwd: ROOT });
}
