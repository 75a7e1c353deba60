// Calendar dates in an IANA time zone.

/** Returns a function that formats a time as YYYY-MM-DD in `timeZone`. */
export function createLocalDateFormatter(
  timeZone: string
): (timeMs: number) => string {
  const dateFormat = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  return timeMs => {
    const [month, day, year] = dateFormat.format(timeMs).split('/');
    return `${year}-${month}-${day}`;
  };
}
