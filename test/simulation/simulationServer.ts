import pg from 'pg';
import { startInProcess, startTestServer } from '../support/servers';

/** The server reads the time from PostgreSQL, so shadowing clock_timestamp moves it with the simulation. */
async function installSettableClock(database) {
  const [{ name }] = await database.query('SELECT current_database() AS name');
  await database.query(`
    CREATE SCHEMA simulation;
    CREATE SEQUENCE simulation.time_ms START ${Date.now()};
    CREATE FUNCTION simulation.clock_timestamp() RETURNS timestamptz LANGUAGE plpgsql AS $$
      BEGIN RETURN to_timestamp(0) + (SELECT last_value FROM simulation.time_ms) * interval '1 millisecond'; END $$;
    ALTER DATABASE ${pg.escapeIdentifier(name)} SET search_path = public, simulation, pg_catalog;
    ALTER DATABASE ${pg.escapeIdentifier(name)} SET synchronous_commit = off`);
}

/** The real server on its own PostgreSQL database. It serves one simulation at a time. */
export async function startSimulationServer() {
  const server = await startTestServer(async (options) => {
    await installSettableClock(options.database);
    return startInProcess(options);
  });
  let currentTimeMs;
  return {
    ...server,
    async setTime(timeMs) {
      if (timeMs !== currentTimeMs)
        await server.database.query(`SELECT setval('simulation.time_ms', $1)`, [timeMs]);
      currentTimeMs = timeMs;
    },
  };
}
