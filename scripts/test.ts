import { phoneChecks } from './checks/phone';
import { staticChecks } from './checks/static';
import { runSteps } from './checks/step';
import { jest, playwright } from './checks/suites';
import { main } from './main';

// The browser tests take longest, so they start first and the rest runs beside them.
main(() => runSteps([playwright, jest, ...phoneChecks, ...staticChecks], 2));
