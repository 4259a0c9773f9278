import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fail, succeed } from '@voter/client';
import { describeTarget, wording } from '@voter/rules';
import {
  callTestRoute,
  createPhone,
  findHeading,
  pressControl,
  renderApp,
  restartApp,
  signInFromWelcome,
  t,
} from '../test/render-app';
import { renderSignature } from './device/render-signature';

const { modalities, targets } = wording.es;
const strokes = [
  [
    { x: 10, y: 10 },
    { x: 90, y: 40 },
  ],
];
const photo = renderSignature({ width: 100, height: 50, strokes }).bytes;

async function openCardStep(phone) {
  renderApp(phone);
  await signInFromWelcome();
  await pressControl(t('home:start'));
  await pressControl(new RegExp(modalities.abroad_postal), 'radio');
  await pressControl(t('next'));
}

function pressSource(source, kind) {
  const slotLabel = describeTarget(kind, 'abroad_postal', 'es');
  return pressControl(`${t(`documents:sources.${source}`)}: ${slotLabel}`);
}

async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

test('a person goes from Welcome to a folio', async () => {
  const phone = createPhone();
  phone.picker.pickFile = async () => succeed(photo);
  await openCardStep(phone);

  await pressSource('camera', 'card_front');
  await pressSource('camera', 'card_back');
  await pressControl(t('next'));
  await screen.findByText(t('newRequest:cardDetails.read.title'));
  await pressControl(t('next'));

  await pressControl(new RegExp(`^${targets['person.residenceCountry']}`));
  await pressControl('Estados Unidos');
  await typeText(targets['person.phone'], '213 555 0123');
  await pressControl(t('next'));

  await typeText(targets['address.street'], 'Example Street');
  await typeText(targets['address.number'], '1200');
  await typeText(targets['address.city'], 'Los Angeles');
  await typeText(t('fields:regions.state'), 'CA');
  await typeText(t('fields:zipCode'), '90012');
  await pressControl(t('next'));

  await pressSource('files', 'address_proof');
  await pressSource('inkPhoto', 'signature');
  await pressControl(t('next'));
  await pressControl(t('newRequest:review.submit'));

  expect(await findHeading(t('newRequest:confirmation.title'))).toBeOnTheScreen();
});

test('with the camera denied, the app offers the settings and the library', async () => {
  const phone = createPhone();
  phone.picker.pickFile = async (source) =>
    source === 'camera' ? fail('camera_denied') : succeed(photo);
  phone.links.openSettings = jest.fn();
  await openCardStep(phone);

  await pressSource('camera', 'card_front');
  await pressControl(t('openSettings'));
  await pressSource('library', 'card_front');

  expect(phone.links.openSettings).toHaveBeenCalled();
  expect(await screen.findByText(t('documents:states.uploaded'))).toBeOnTheScreen();
});

test('a photo taken while the app was killed lands in its slot', async () => {
  const phone = createPhone();
  phone.picker.pickFile = jest.fn(() => new Promise(() => undefined));
  await openCardStep(phone);
  await pressSource('camera', 'card_back');
  await waitFor(() => expect(phone.picker.pickFile).toHaveBeenCalled());

  phone.picker.recoverPhoto = async () => succeed(photo);
  restartApp(phone);
  await pressControl(t('home:draft.continue'));

  await screen.findByText(t('documents:states.uploaded'));
  const name = `${t('documents:remove')}: ${targets.card_back}`;
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('a sign-in whose tab reports a dismissal completes when its redirect arrives as a link', async () => {
  const phone = createPhone();
  phone.signInBrowser.openPage = jest.fn(async () => null);
  phone.links.onUrl = jest.fn();
  renderApp(phone);
  await signInFromWelcome();
  await waitFor(() => expect(phone.signInBrowser.openPage).toHaveBeenCalled());

  const [redirectUrl] = phone.signInBrowser.openPage.mock.calls[0];
  const [emitUrl] = phone.links.onUrl.mock.calls[0];
  await act(async () => emitUrl(redirectUrl));

  expect(await screen.findByText(t('home:empty.title'))).toBeOnTheScreen();
});

test('a notification tapped at a cold start opens its screen after sign-in, and only once', async () => {
  const { email, request } = await callTestRoute('observed-case');
  const phone = createPhone(email);
  const tapData = { requestId: request.id, screen: 'Observations' };
  phone.push = {
    getPermission: async () => 'denied',
    onReceive: jest.fn(),
    onTap: jest.fn().mockImplementationOnce((listener) => listener(tapData)),
  };

  renderApp(phone);
  await signInFromWelcome();
  expect(await findHeading(t('corrections:observations.title'))).toBeOnTheScreen();

  restartApp(phone);
  expect(await findHeading(t('home:title'))).toBeOnTheScreen();
});

test('a recreated view does not listen for links a second time', async () => {
  const phone = createPhone();
  phone.links.onUrl = jest.fn();
  renderApp(phone);
  await findHeading(t('welcome:title'));

  screen.unmount();
  renderApp(phone);
  await findHeading(t('welcome:title'));

  expect(phone.links.onUrl).toHaveBeenCalledTimes(1);
});

test('signing out and deleting the draft leaves nothing of the person in storage', async () => {
  const phone = createPhone();
  phone.picker.pickFile = async () => succeed(photo);
  await openCardStep(phone);
  await pressSource('camera', 'card_front');
  await screen.findByText(t('documents:states.uploaded'));

  await pressControl(t('newRequest:exit'));
  await pressControl(t('home:settings'));
  await pressControl(t('settings:signOut.label'));
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  await pressControl(t('settings:signOut.deleteDraft'));
  // Revocation is the last step of a sign-out, and must not outlive the test.
  await waitFor(() =>
    expect(fetchSpy).toHaveBeenCalledWith(
      expect.stringContaining('/auth/revoke'),
      expect.anything(),
    ),
  );

  await waitFor(async () => {
    expect((await phone.storage.listKeys()).sort()).toEqual([
      'device-state',
      'election',
      'session',
    ]);
  });
});
