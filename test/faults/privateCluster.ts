import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { waitUntil } from '../support/waitUntil';

// Debian keeps the server's programs off PATH.
const DEBIAN_DIRECTORY = '/usr/lib/postgresql';

const runProgram = promisify(execFile);

function buildSearchPath() {
  const versions = existsSync(DEBIAN_DIRECTORY) ? readdirSync(DEBIAN_DIRECTORY) : [];
  return [...versions.map((version) => join(DEBIAN_DIRECTORY, version, 'bin')), process.env.PATH].join(
    delimiter,
  );
}

/** PostgreSQL refuses to run as root. */
async function getUnprivilegedIds() {
  if (process.getuid() !== 0) return { uid: process.getuid(), gid: process.getgid() };
  const readId = async (flag) => Number((await runProgram('id', [flag, 'nobody'])).stdout);
  return { uid: await readId('-u'), gid: await readId('-g') };
}

/** A throwaway cluster that listens only on a socket in its own directory, so that a test may crash it. */
export async function createPrivateCluster() {
  const directory = mkdtempSync(join(tmpdir(), 'fridgeside-'));
  const { uid, gid } = await getUnprivilegedIds();
  chownSync(directory, uid, gid);
  const options = { uid, gid, cwd: directory, env: { PATH: buildSearchPath(), LC_ALL: 'C' } };
  const runTool = (name, ...toolArguments) => runProgram(name, toolArguments, options);
  const getUrl = (name) => `postgres://test@${encodeURIComponent(directory)}:5432/${name}`;
  const url = getUrl('postgres');
  let postmaster, exited;

  async function startCluster() {
    postmaster = spawn('postgres', ['-D', 'data', '-k', directory, '-h', ''], {
      ...options,
      stdio: 'ignore',
    });
    exited = once(postmaster, 'exit');
    await waitUntil(() => runTool('pg_isready', '-d', url).catch(() => false));
  }

  /** SIGQUIT ends every backend at once, with no checkpoint, so the next start replays the write-ahead log. */
  async function crashCluster() {
    postmaster.kill('SIGQUIT');
    await exited;
  }

  await runTool('initdb', '-D', 'data', '-U', 'test', '-A', 'trust', '-E', 'UTF8', '--no-sync');
  await startCluster();
  return {
    url,
    getUrl,
    startCluster,
    crashCluster,
    runTool,
    async query(text, values) {
      const client = new pg.Client(url);
      await client.connect();
      return (await client.query(text, values).finally(() => client.end())).rows;
    },
    async drop() {
      await crashCluster();
      rmSync(directory, { recursive: true });
    },
  };
}
