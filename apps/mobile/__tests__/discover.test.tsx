import { getArticle, getLeague, getVenueMap, listDiscover, listNews } from '@arena/shared';
import { act, fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { openBrowserAsync } from 'expo-web-browser';
import { overrideAnswers } from '../stand-in';
import { answer } from '../stand-in/answer';
import { ARENA_MAP, BAG_POLICY, LEAGUE, STORY } from '../stand-in/answers/discover';
import { CONCERT, fixedId, inMinutes } from '../stand-in/fixtures';
import { fetchNightNeeds } from '../stores/night-needs';
import { noSignal, openApp } from './support/open-app';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: {} },
}));

const PATIENTLY = { timeout: 20_000 };
const NIGHT = { venueId: CONCERT.venueId, eventId: CONCERT.id };

const expectText = async (text) => expect(await screen.findByText(text, {}, PATIENTLY)).toBeTruthy();
async function press(name, role = 'button') {
  const target = await screen.findByRole(role, { name }, PATIENTLY);
  await act(async () => fireEvent.press(target));
}

afterEach(() => jest.restoreAllMocks());

describe('Discover and news', () => {
  test('an article that was never opened can be read with no signal', async () => {
    expect(await fetchNightNeeds(NIGHT)).toBe(true);
    overrideAnswers(noSignal(listDiscover), noSignal(getArticle));
    await openApp('discover');
    await press(new RegExp(`^${BAG_POLICY.title}`));
    await expectText('Nothing larger than A4.');
  });

  test('a guest who has chosen nothing turns to older news, and reads a story', async () => {
    const latest = { ...STORY, id: fixedId(14_900), title: 'The latest' };
    overrideAnswers(
      answer(listNews, ({ query }) => ({
        items: [query.page === 1 ? latest : STORY],
        hasOlder: query.page === 1,
      })),
    );
    await openApp('news', { role: null, event: null });
    await press('Older stories');
    await press(new RegExp(`^${STORY.title}`));
    await expectText('Look for Lane C.');
  });

  test('a link to a story that has been taken down says so', async () => {
    await openApp(`news/${fixedId(14_999)}`);
    await expectText('This article is not available');
  });
});

describe('the map', () => {
  test('a pin opens its details, and looking for a category goes to the level that has it', async () => {
    await openApp('map');
    await press('Anvil Bar, Bar');
    await expectText('Tap water is free.');
    await press('Close');
    expect(screen.queryByRole('button', { name: /^Upper cashpoint/ })).toBeNull();
    await press('Cash machines', 'radio');
    await press(/^Upper cashpoint/);
    await expectText('Cash machine · Level 1');
  });

  test('the night is not complete until the venue’s own plan is on the phone', async () => {
    const floorPlanUrl = `/media/${fixedId(14_100)}`;
    overrideAnswers(
      answer(getVenueMap, () => ({ ...ARENA_MAP, venue: { ...ARENA_MAP.venue, floorPlanUrl } })),
    );
    const prefetch = jest.spyOn(Image, 'prefetch').mockResolvedValueOnce(false).mockResolvedValue(true);
    expect([await fetchNightNeeds(NIGHT), await fetchNightNeeds(NIGHT)]).toEqual([false, true]);
    expect(prefetch).toHaveBeenCalledWith(expect.stringContaining(floorPlanUrl), 'disk');
  });

  test('Getting here has the address and a link, and no street map without a key', async () => {
    await openApp('getting-here');
    await expectText('1 Anvil Street');
    expect(screen.UNSAFE_queryByType('MapView')).toBeNull();
    await press('Open in Google Maps');
    expect(openBrowserAsync).toHaveBeenCalledWith(expect.stringContaining('query=53.4%2C-1.5'));
  });

  test('with a key, it marks the venue on Google’s tiles', async () => {
    const keys = { androidGoogleMapsApiKey: 'key', iosGoogleMapsApiKey: 'key' };
    jest.replaceProperty(Constants, 'expoConfig', { plugins: ['expo-font', ['react-native-maps', keys]] });
    await openApp('getting-here');
    await expectText('1 Anvil Street');
    expect(screen.UNSAFE_getByType('MapView').props.provider).toBe('google');
    expect(screen.UNSAFE_getByType('Marker').props.coordinate).toEqual({ latitude: 53.4, longitude: -1.5 });
  });
});

describe('hockey', () => {
  const tableAged = (minutes) =>
    answer(getLeague, () => ({ ...LEAGUE, table: { ...LEAGUE.table, fetchedAt: inMinutes(-minutes) } }));

  test('a result is told from our side, and fresh figures carry no note', async () => {
    overrideAnswers(tableAged(5 * 60));
    await openApp('hockey');
    for (const text of ['3–4', 'Lost', /Away · Overtime$/, '19:30']) await expectText(text);
    await press('Table', 'radio');
    expect(screen.getByLabelText('2, Foundry Hammers: played 1, won 0, lost 1, points 1')).toBeTruthy();
    expect(screen.queryByText(/Last updated/)).toBeNull();
  });

  test('only the part that is over six hours old says when it was last updated', async () => {
    overrideAnswers(tableAged(6 * 60 + 1));
    await openApp('hockey');
    await press('Table', 'radio');
    await expectText(/^Last updated/);
    await press('Fixtures', 'radio');
    expect(screen.queryByText(/Last updated/)).toBeNull();
  });
});
