import { observable, runInAction, when } from 'mobx';
import { sampleRecord } from '../../../packages/contract/test/sampleRecords';
import { scriptBackend } from '../../test/backend';
import { changesOf } from '../../test/served';
import { asGuest, createApi } from '../helpers/http/api';
import { eraseAccountData, openAccountData } from './accountData';

test('a chart saved offline survives a restart, is sent on reconnecting, and can be erased', async () => {
  const chart = sampleRecord('charts', { question: '问'.repeat(500) });
  const requests = scriptBackend({
    'PUT /charts/chart': ({ body }) => body,
    'GET /changes': () => changesOf({ charts: [chart] }),
  });
  const connection = observable({ isOnline: false });
  const open = () =>
    openAccountData({ userId: 'user', api: createApi({ baseUrl: '', authorize: asGuest }), connection });

  const first = await open();
  await first.records.charts.save(chart);
  first.close();

  const restarted = await open();
  expect(await restarted.records.charts.read('chart')).toEqual(chart);
  expect(requests).toEqual([]);
  runInAction(() => (connection.isOnline = true));
  await when(() => restarted.sync.hasPulled);
  expect(requests).toMatchObject([{ route: 'PUT /charts/chart', body: chart }, { route: 'GET /changes' }]);
  expect(await restarted.records.charts.read('chart')).toEqual(chart);
  restarted.close();

  await eraseAccountData('user');
  const erased = await open();
  erased.close();
  expect(await erased.records.charts.read('chart')).toBeUndefined();
});
