/** The stored form of the moment `milliseconds` after `moment`. */
export const timestampAfter = (moment: Date, milliseconds: number): string =>
  new Date(moment.getTime() + milliseconds).toISOString();
