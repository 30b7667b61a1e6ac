import { announce, install } from './steps.js';

await install();
await import('./build.js');
announce('Starting the demo');
process.argv.splice(2, 0, 'demo');
await import(new URL('../dist/cafeteria.js', import.meta.url));
