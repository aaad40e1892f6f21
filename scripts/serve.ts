import { createServer } from 'node:http';
import sirv from 'sirv';

// Serves the exported web app on this machine only, for the browser tests and the benchmark.
createServer(sirv('dist/web', { dev: true })).listen(Number(process.argv[2]), '127.0.0.1');
