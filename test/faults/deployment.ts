import { createTestDatabase } from '../support/database';
import { startMailbox } from '../support/mailbox';
import { startChildProcess } from '../support/servers';

/** An empty database and a mail server, on which a test starts server processes. All stop with the test. */
export async function createDeployment(context, createDatabase = createTestDatabase) {
  const cleanups = [];
  const deployment = {
    database: await createDatabase(),
    mailbox: await startMailbox(),
    /** Cleanups run in reverse order. */
    addCleanup: (cleanup) => cleanups.unshift(cleanup),
    async startProcess(options = {}) {
      const { database, mailbox } = deployment;
      const instance = await startChildProcess({ database, mailbox, fromSource: true, ...options });
      deployment.addCleanup(() => instance.close('SIGKILL'));
      return { ...instance, database };
    },
  };
  context.after(async () => {
    for (const cleanup of cleanups) await cleanup();
    await deployment.mailbox.close();
    await deployment.database.drop();
  });
  return deployment;
}
