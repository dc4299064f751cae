import {runCargo} from '../dev/stack/server.mjs';

/** The global set-up of Jest and Playwright. */
export default function buildServer() {
  runCargo(['build', '--locked', '--quiet']);
}
