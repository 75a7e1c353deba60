// Entry of the parser threads: the functions that the parser pool can run.

export { parseActivity } from './services/parsing/parseActivity';
export { parseRoute } from './services/parsing/parseRoute';
