import { castBazi } from '@astrology/engine/bazi';
import { judgeRange, participantOf, rankDays } from '@astrology/engine/dates';
import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { sampleRecord } from '../../../../packages/contract/test/sampleRecords';
import { MOTHER, SELF, press, renderApp, setOnline } from '../../../test/renderApp';

const RANGE = { from: '2040-03-01', to: '2040-03-31' };
const pick = sampleRecord('datePicks', { ...RANGE, purpose: 'moving', personId: MOTHER.id });
const ranked = rankDays(judgeRange(RANGE, 'moving', [participantOf(MOTHER.id, castBazi(MOTHER))]));

test('saved picks open offline, and leave through the share sheet as text and as a calendar', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderApp({ people: [SELF, MOTHER], records: { datePicks: [pick] } });
  await setOnline(false);
  await press('Calendar', 'tab');
  await press(/^Moving.*Lan/);
  expect(await screen.findByText(`Recommended: ${ranked.length} of 31 days`)).toBeOnTheScreen();

  await press('Share as text');
  expect(share.mock.lastCall[0].message).toContain(`${Number(ranked[0].date.slice(8))} March 2040`);
  await press('Export to a calendar');
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect(mimeType).toBe('text/calendar');
  expect(await new File(uri).text()).toContain(`DTSTART;VALUE=DATE:${ranked[0].date.replaceAll('-', '')}`);
});

test('a search with no purpose asks for one', async () => {
  await renderApp();
  await press('Pick a date');
  await press('Find dates');
  expect(await screen.findByText('Choose what the day is for.')).toBeOnTheScreen();
});
