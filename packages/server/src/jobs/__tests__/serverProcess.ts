// Entry of a server in a child process, which a test can kill. It sends its
// port to the parent.

import { parseConfig } from '../../config/config';
import { startServer } from '../../startServer';

const { port } = await startServer(parseConfig(process.env));
process.send?.(port);
