import { exportApp } from './run';

const chosen = process.argv.slice(2);
for (const platform of chosen.length > 0 ? chosen : ['web', 'android', 'ios']) exportApp(platform);
