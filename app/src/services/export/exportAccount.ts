import type { User } from '@astrology/contract/account';
import dayjs from 'dayjs';
import { shareFile } from '../device/share';
import { buildExport, type ExportSource } from './buildExport';

export async function exportAccount(source: ExportSource, user: User): Promise<void> {
  const contents = await buildExport(source, user, new Date());
  await shareFile({
    name: `${contents.format}-${dayjs().format('YYYY-MM-DD')}.json`,
    mimeType: 'application/json',
    text: JSON.stringify(contents),
  });
}
