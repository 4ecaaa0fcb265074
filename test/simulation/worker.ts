import { runSimulation } from './simulation';
import { startSimulationServer } from './simulationServer';

// A child process of run.ts. It answers each message with the result of one simulation.
const server = await startSimulationServer();
process.on('message', (options) =>
  runSimulation(server, options).then(
    (counts) => process.send({ counts }),
    (error) => process.send({ failure: error.stack }),
  ),
);
process.once('disconnect', () => server.close());
process.send('ready');
