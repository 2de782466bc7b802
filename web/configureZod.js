// Stops zod from calling `new Function`, which the Content-Security-Policy forbids.
// An entry point imports it first, since zod reads the option when a schema is created.

import { z } from 'zod';

z.config({ jitless: true });
