import { staticChecks } from './checks/static';
import { runSteps } from './checks/step';
import { main } from './main';

main(() => runSteps(staticChecks, 2));
