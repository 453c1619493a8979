import { readSystem } from '@astrology/guide/readings';

/** A reader for `createServer` that fails the systems in `failing`, and lists each one it is asked for. */
export function failingSystems(...systems: string[]) {
  const [failing, asked] = [new Set(systems), []];
  const systemReader = (chart, date) => {
    asked.push(chart.system);
    if (failing.has(chart.system)) throw new Error('Failed by the test');
    return readSystem(chart, date);
  };
  return { failing, asked, options: { systemReader, env: { LOG_LEVEL: 'silent' } } };
}
