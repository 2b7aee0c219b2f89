import { execFileSync } from 'node:child_process';

/** Jest cannot change the time zone of its own process, so the expression runs in another one. */
function evaluateInTimeZone(timeZone: string, expression: string): string {
  const script = `
    const { formatCalendarDate, parseCalendarDate } = require('./calendar-date.ts');
    process.stdout.write(${expression});`;
  return execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    cwd: __dirname,
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  });
}

describe.each([
  { timeZone: 'Pacific/Tongatapu', offset: '+13:00' },
  { timeZone: 'Pacific/Pago_Pago', offset: '-11:00' },
])('at UTC$offset', ({ timeZone, offset }) => {
  it('parses a calendar date as local noon', () => {
    const isoTime = evaluateInTimeZone(timeZone, `parseCalendarDate('2003-03-14').toISOString()`);

    expect(isoTime).toBe(new Date(`2003-03-14T12:00${offset}`).toISOString());
  });

  it('formats the whole local day as its own date', () => {
    const times = JSON.stringify([`2003-03-14T00:00${offset}`, `2003-03-14T23:59${offset}`]);

    const dates = evaluateInTimeZone(
      timeZone,
      `${times}.map((time) => formatCalendarDate(new Date(time))).join()`,
    );

    expect(dates).toBe('2003-03-14,2003-03-14');
  });
});
