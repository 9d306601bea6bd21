import { authApi } from '@puzzle-swap/domain/auth';
import { chatApi } from '@puzzle-swap/domain/chat';
import { itemsApi } from '@puzzle-swap/domain/items';
import { membersApi } from '@puzzle-swap/domain/members';
import { swapsApi } from '@puzzle-swap/domain/swaps';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { t } from 'i18next';
import { AppState, DeviceEventEmitter, Platform, Share } from 'react-native';
import { readRefreshToken } from '@/platform/refresh-token';
import { chooseServer, serverUrl } from '@/platform/server-address';
import { callAsGuest, signOut } from '@/platform/session';
import { fill, find, launch, press, see, signIn, tapLink } from './testing/app';
import { join, PASSWORD } from './testing/member';

beforeEach(() => chooseServer(outside.serverUrl));
afterEach(() => signOut());

test('a newcomer chooses a club, signs up, lists, requests, chats and reviews', async () => {
  const camille = await join('Camille');
  await camille.addItem('Alpine lake');
  await chooseServer('');
  launch();

  for (const name of ['Next', 'Next', 'Create an account']) await press(name);
  await fill('The club’s address', `${outside.serverUrl}/app/items/abc`);
  await press('Use this club');
  await see(outside.serverUrl);
  await fill('E-mail address', 'noe@example.org');
  await fill('Password', PASSWORD);
  await press('Create an account');
  await fill('Display name', 'Noé');
  await fill('City', 'Lyon');
  await press('Auvergne-Rhône-Alpes, France');
  await press('Start swapping');

  await press('Box', 'tab');
  await press('Add an item');
  await press('Library');
  await fill('Title', 'Corner bakery');
  await press('Brick set', 'radio');
  await fill('Piece count', '642');
  await press('Like new', 'radio');
  await find('button', 'Remove photo');
  await press('Save');
  const listed = await waitFor(async () => {
    const { items } = await camille.call(itemsApi.table, { query: { scope: 'near' } });
    expect(items).toMatchObject([{ title: 'Corner bakery', pieceCount: 642 }]);
    return items[0];
  });

  await press('Table', 'tab');
  await press(/Alpine lake/);
  await press('Request swap');
  await press(/Corner bakery/, 'checkbox');
  await press('Send request');
  await see(/Waiting for Camille to answer/);
  const [swap] = (await camille.call(swapsApi.list, { query: { list: 'incoming' } })).items;
  const params = { id: swap.id };
  expect((await camille.call(swapsApi.get, { params })).offeredItemIds).toEqual([listed.id]);

  await fill('Message', 'Saturday at the library?');
  await press('Send');
  await waitFor(async () => {
    const { items } = await camille.call(chatApi.messages, { params, query: {} });
    expect(items.map(({ body }) => body)).toContain('Saturday at the library?');
  });
  await camille.call(chatApi.send, { params, body: { body: 'Saturday is perfect.' } });
  await see('Saturday is perfect.');

  await camille.act(swap, 'accept');
  await camille.act(swap, 'hand_over');
  await press('Confirm received');
  await press('Confirm');
  await press('Leave a review');
  await press('4 stars', 'radio');
  await press('Publish review');
  await see(/★ 4\.0/);
  expect(await camille.call(membersApi.me)).toMatchObject({ ratingSum: 4, completedSwaps: 1 });
});

test('an address where no club answers is refused', async () => {
  launch();
  await press('Sign in');
  await press(/Your club/);
  await fill('The club’s address', 'my club');
  await press('Use this club');
  await see('Enter an address like swap.example.org.');
  // The server speaks plain HTTP, and a bare address means HTTPS.
  await fill('The club’s address', new URL(outside.serverUrl).host);
  await press('Use this club');
  await see(/No club answers at this address/);
  expect(serverUrl()).toBe(outside.serverUrl);
});

test('a link tapped by a guest opens after signing in, and the item can be shared', async () => {
  const { id } = await (await join()).addItem('Paris by night');
  const address = `${outside.serverUrl}/app/items/${id}`;
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  launch();
  await find('button', 'Next');
  await tapLink(`puzzleswap://items/${id}`);
  await signIn(await join());
  await press('Share');
  const carrier = Platform.OS === 'android' ? 'message' : 'url';
  expect(share.mock.lastCall[0][carrier]).toContain(address);

  await press('Back');
  await find('heading', 'The table');
  await tapLink(address);
  await find('heading', 'Paris by night');
});

test('the Table refreshes on return to the foreground, and when pulled', async () => {
  const neighbour = await join();
  await neighbour.addItem('Island traders');
  launch();
  await signIn(await join());
  await see('Island traders');

  await neighbour.addItem('Summer bouquet');
  for (const state of ['background', 'active']) {
    for (const [event, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (event === 'change') listener(state);
    }
  }
  await see('Summer bouquet');

  await neighbour.addItem('Mountain morning');
  fireEvent(screen.getByText('Summer bouquet'), 'refresh');
  await see('Mountain morning');
});

test('the keyboard stays below Send, even with the offline banner pushing the screen down', async () => {
  const [owner, seeker] = [await join(), await join()];
  const requestedItemIds = [(await owner.addItem('Harbour lights')).id];
  const { id } = await seeker.call(swapsApi.request, { body: { requestedItemIds } });
  launch();
  await tapLink(`puzzleswap://swaps/${id}`);
  await signIn(seeker);
  await fill('Message', 'Hello');

  const [followNetwork] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  followNetwork({ isConnected: false });
  await see(/^Offline/);
  const layOut = (view, layout) =>
    fireEvent(view, 'layout', { persist() {}, nativeEvent: { layout } });
  const thread = () => screen.UNSAFE_getAllByProps({ role: 'main' }).at(-1);
  layOut(screen.getByTestId('screens'), { y: 80, height: 720 });
  layOut(thread(), { y: 0, height: 720 });
  DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
    endCoordinates: { screenY: 500, height: 300 },
  });
  await waitFor(() => expect(thread()).toHaveStyle({ paddingBottom: 300 }));
  followNetwork({ isConnected: true });
});

test('a sign-out made offline reaches the server when the network returns', async () => {
  launch();
  await signIn(await join());
  await find('heading', 'The table');
  const body = { refreshToken: await readRefreshToken() };
  onlineManager.setOnline(false);
  await signOut();
  onlineManager.setOnline(true);
  await waitFor(async () => expect(await readRefreshToken()).toBeUndefined());
  await expect(callAsGuest(authApi.refresh, { body })).rejects.toMatchObject({ status: 401 });
});

test('going back from a changed form asks first', async () => {
  // Android's button and the arrow reach the navigator by different ways.
  const goBack = () =>
    Platform.OS === 'android' ? DeviceEventEmitter.emit('hardwareBackPress') : press('Back');
  launch();
  await signIn(await join());
  await press('Profile', 'tab');
  await press('Edit profile');
  await fill('Display name', 'Half typ');
  await goBack();
  await press('Keep editing');
  expect(screen.getByDisplayValue('Half typ')).toBeOnTheScreen();
  await goBack();
  await press('Discard');
  await find('tab', 'Profile');
  expect(screen.queryByDisplayValue('Half typ')).toBeNull();
});

test('French numbers and plurals hold without the Intl that Hermes lacks', () => {
  const pieces = (count) => t('items.pieces', { count, lng: 'fr' }).replace(/\s/g, ' ');
  expect([0, 1, 1500].map(pieces)).toEqual(['0 pièce', '1 pièce', '1 500 pièces']);
});
