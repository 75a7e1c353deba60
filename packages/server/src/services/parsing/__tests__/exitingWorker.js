// A parser thread that dies during its task.

export function parseRoute() {
  process.exit(1);
}
