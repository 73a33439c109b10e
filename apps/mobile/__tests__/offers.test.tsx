import { getExclusive, getHome, getOffer, listEventOffers } from '@arena/shared';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { navigationRef } from '../navigation/actions';
import { overrideAnswers } from '../stand-in';
import { answer } from '../stand-in/answer';
import { editProfile } from '../stand-in/answers/account';
import { HOME_GAME, homeOf } from '../stand-in/answers/night';
import { ARTICLE, EVENT_OFFER, LOCKED_CLIP, VENUE_OFFER } from '../stand-in/answers/offers';
import { CONCERT, fixedId, inMinutes } from '../stand-in/fixtures';
import { eventOffers } from '../stores/offers';
import { noSignal, openApp } from './support/open-app';

const button = (name) => screen.findByRole('button', { name }, { timeout: 20_000 });
async function press(name) {
  const target = await button(name);
  await act(async () => fireEvent.press(target));
}
const goBack = () => act(async () => navigationRef.goBack());

describe('offers', () => {
  test('an offer on Home opens with its rule and terms, and leads to its items', async () => {
    await openApp();
    await press(/^Tour merch for less, 10% off, Until/);
    for (const words of [EVENT_OFFER.ruleText, 'One order per person.', 'While stocks last.', '12 left'])
      expect(await screen.findByText(words)).toBeTruthy();
    await press('Shop this offer');
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Shop',
      params: { offerId: EVENT_OFFER.id },
    });
  });

  test('another night’s offer leads to that night', async () => {
    await openApp(`offers/${EVENT_OFFER.id}`, { event: HOME_GAME });
    await press('See this event');
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'EventDetail',
      params: { eventId: CONCERT.id },
    });
  });

  test('a fan who has had their uses is told so, and not sent to the shop', async () => {
    editProfile({ usedUpOfferIds: [EVENT_OFFER.id] });
    await openApp(`offers/${EVENT_OFFER.id}`);
    expect(await screen.findByText('You have used this offer as often as it allows.')).toBeTruthy();
    expect(screen.queryByRole('button', { name: 'Shop this offer' })).toBeNull();
  });

  test('with no signal, a saved offer still opens and an expired one has gone', async () => {
    const expired = { ...VENUE_OFFER, id: fixedId(4100), title: 'Yesterday only', validUntil: inMinutes(-1) };
    overrideAnswers(noSignal(listEventOffers), noSignal(getOffer));
    eventOffers.put({ params: { eventId: CONCERT.id } }, { own: [], venueWide: [expired, VENUE_OFFER] });
    await openApp('offers');
    await button(/^Free water refills/);
    expect(screen.queryByText('Yesterday only')).toBeNull();
    await press(/^Free water refills/);
    expect(await screen.findByRole('heading', { name: 'Free water refills' })).toBeTruthy();
    await act(async () => navigationRef.navigate('Offer', { offerId: expired.id }));
    expect(await screen.findByText('This offer is not running')).toBeTruthy();
  });
});

describe('exclusive content', () => {
  test('an article is new until it is opened, and then reads with no signal', async () => {
    await openApp();
    await press('Notes from the road, Article, New');
    expect(await screen.findByRole('heading', { name: 'The last night' })).toBeTruthy();
    await goBack();
    overrideAnswers(noSignal(getExclusive));
    await press('Notes from the road, Article');
    expect(await screen.findByText(/^You're offline/)).toBeTruthy();
    expect(screen.getByText('the best')).toHaveStyle({ fontWeight: '700' });
  });

  test('a locked video counts down, and shows its poster by itself once it is released', async () => {
    const due = { ...LOCKED_CLIP, id: fixedId(4101), releaseAt: inMinutes(-1) };
    let content = null;
    overrideAnswers(
      answer(getHome, () => ({ ...homeOf(CONCERT), exclusives: [LOCKED_CLIP, { ...due, title: 'Due' }] })),
      answer(getExclusive, ({ params }) => (params.id === due.id ? { ...due, content } : LOCKED_CLIP)),
    );
    await openApp();
    await press('Soundcheck, Video, Unlocks when doors open');
    expect(await screen.findByText('Unlocks when doors open')).toBeTruthy();
    await goBack();

    await press('Due, Video, New');
    await screen.findByText('Unlocking…');
    content = { mediaUrl: `/media/${fixedId(4102)}`, body: '' };
    await button('Play Soundcheck');
    expect(screen.UNSAFE_queryByType('VideoView')).toBeNull();
    await press('Play Soundcheck');
    expect(screen.UNSAFE_getByType('VideoView').props.nativeControls).toBe(true);
  });

  test('only safe links open, tags stay as words, and a picture enlarges', async () => {
    const body = `[safe](https://example.com/a) [unsafe](javascript:alert(1)) <b>\n\n![The stage](/media/${fixedId(4103)})`;
    overrideAnswers(answer(getExclusive, () => ({ ...ARTICLE, content: { mediaUrl: null, body } })));
    await openApp(`exclusive/${fixedId(4104)}`);
    fireEvent.press(await screen.findByText('unsafe'));
    fireEvent.press(screen.getByRole('link', { name: 'safe' }));
    expect(openBrowserAsync.mock.calls).toEqual([['https://example.com/a']]);
    expect(screen.getByText('<b>')).toBeTruthy();

    await press('Enlarge: The stage');
    expect(await button('Zoom out')).toBeDisabled();
    await press('Zoom in');
    expect(await screen.findByText('200%')).toBeTruthy();
    await press('Close');
    expect(screen.queryByText('200%')).toBeNull();
  });

  test('an item that has been taken down says so', async () => {
    await openApp(`exclusive/${fixedId(4999)}`);
    expect(await screen.findByText('This is not available')).toBeTruthy();
  });
});
