import { run } from './run.js';

run('Rules and server', 'npx vitest run');
run("Screens, under Jest's iOS and Android presets", 'npm test -w mobile');
run('Checking the browser and the web build', 'node scripts/ensure-browser.js && node scripts/ensure-web.js');
run('Browser journeys', 'npx playwright test -c e2e');
