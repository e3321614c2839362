import { createTideReport } from './tideReport';

createTideReport(process.argv.slice(2))
  .then((report) => console.log(JSON.stringify(report)))
  .catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
