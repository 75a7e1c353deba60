// Entry of the parser threads: the functions that the parser pool can run.

export { parseActivity } from './services/parsing/parseActivity';
export { parseRideUpload } from './services/parsing/parseRideUpload';
export { parseRoute } from './services/parsing/parseRoute';
