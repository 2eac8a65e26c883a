// Only one process may open the embedded database. While that is the server,
// a command leaves its task as a file in the data directory: whoever can write
// there could change the database anyway, and no route is opened.
import { MINUTE } from '@family-care/domain';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import {
  mkdir,
  readdir,
  readFile,
  rename,
  rm,
  writeFile,
} from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { taskSchema, type OperatorTask } from './task';

type Outcome = { failed: boolean; message: string };

const POLL_MS = 100;

function folderIn(dataDir: string): string {
  return join(dataDir, 'tasks');
}

async function writeWhole(
  file: string,
  content: OperatorTask | Outcome,
): Promise<void> {
  await writeFile(`${file}.part`, JSON.stringify(content));
  await rename(`${file}.part`, file);
}

async function takeFile(file: string): Promise<string> {
  const content = await readFile(file, 'utf8');
  await rm(file);
  return content;
}

async function waitFor(
  condition: () => boolean,
  mostMs: number,
): Promise<boolean> {
  for (let waited = 0; waited < mostMs && !condition(); waited += POLL_MS)
    await setTimeout(POLL_MS);
  return condition();
}

export async function handToServer(
  dataDir: string,
  task: OperatorTask,
): Promise<string> {
  const folder = folderIn(dataDir);
  const file = join(folder, `${randomUUID()}.task`);
  const notHeard = new Error(
    `${dataDir} is in use, and no server there answered. Try again.`,
  );
  if (!(await waitFor(() => existsSync(folder), MINUTE))) throw notHeard;
  await writeWhole(file, task);
  if (!(await waitFor(() => !existsSync(file), MINUTE))) {
    await rm(file, { force: true });
    throw notHeard;
  }
  if (!(await waitFor(() => existsSync(`${file}.done`), 30 * MINUTE)))
    throw notHeard;
  const { failed, message }: Outcome = JSON.parse(
    await takeFile(`${file}.done`),
  );
  if (failed) throw new Error(message);
  return message;
}

export async function answerTasks(
  dataDir: string,
  perform: (task: OperatorTask) => Promise<string>,
): Promise<void> {
  const folder = folderIn(dataDir);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  for (const name of await readdir(folder)) {
    if (!name.endsWith('.task')) continue;
    const file = join(folder, name);
    const outcome = await takeFile(file)
      .then((content) => perform(taskSchema.parse(JSON.parse(content))))
      .then(
        (message) => ({ failed: false, message }),
        ({ message }: Error) => ({ failed: true, message }),
      );
    await writeWhole(`${file}.done`, outcome);
  }
}
