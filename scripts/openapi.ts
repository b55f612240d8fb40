import {writeFileSync} from 'node:fs';
import {join} from 'node:path';

import {describeApi} from './describeApi';
import {ROOT} from './root.js';

writeFileSync(join(ROOT, 'docs/openapi.json'), describeApi());
