import type { User } from '@astrology/contract/account';
import { EXPORT_HEADER, type AccountExport } from '@astrology/contract/accountExport';

export interface ExportSource {
  records: { readAll(): Promise<AccountExport['records']> };
  sync: { readonly holdsEverything: boolean; run(): Promise<void> };
}

/** Everything in the account, unsent work included. It works offline, but never passes off a part as the whole. */
export async function buildExport(
  { records, sync }: ExportSource,
  user: User,
  now: Date,
): Promise<AccountExport> {
  await Promise.allSettled([sync.run()]);
  let all = await records.readAll();
  if (!sync.holdsEverything) {
    await sync.run();
    all = await records.readAll();
  }
  return { ...EXPORT_HEADER, exportedAt: now.toISOString(), user, records: all };
}
