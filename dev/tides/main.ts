import { runCommand } from '../commandLine';
import { createTideReport } from './tideReport';

runCommand(async () => console.log(JSON.stringify(await createTideReport(process.argv.slice(2)))));
