import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  offline_one: '当前离线。1 项更改已保存在本机，联网后会自动同步。',
  offline_other: '当前离线。{{count}} 项更改已保存在本机，联网后会自动同步。',
  failed_one: '有 1 项更改未能同步，内容仍保存在本机。',
  failed_other: '有 {{count}} 项更改未能同步，内容仍保存在本机。',
  accountFull: '账户记录已达上限，部分更改只保存在本机。请删除不再需要的内容。',
  storageFull: '本机存储空间不足，请清理后继续同步。',
  notSynced: '未同步 · 重试',
  stillFailing: '仍未同步，稍后会自动重试。',
};
