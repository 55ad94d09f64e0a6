import {screen} from '@testing-library/react-native';
import {renderMemberApp} from '../../../test/support/communitySteps';
import {MAX_IMAGE_BYTES} from '../../api/uploadMedia';

const FILE = {uri: 'file:///photo.jpg', name: 'photo.jpg', type: 'image/jpeg'};
const PHOTO = {uri: FILE.uri, sizeBytes: MAX_IMAGE_BYTES, file: FILE};

const listStoredTexts = app => app.tables.posts.map(post => post.text);
const countUploads = app => app.server.listRequests('POST /media').length;

async function writePost(text, samFields?) {
  const app = await renderMemberApp(samFields);
  await app.tap('Community');
  await app.tap('New post');
  await app.fill('Your post', text);
  return app;
}

async function addPhoto(app, image = PHOTO) {
  app.phone.imagePicker.image = image;
  await app.tap('Add a photo');
}

async function postWithLostResponse(app) {
  app.server.shouldLoseResponses = true;
  await app.tap('Post');
  app.server.shouldLoseResponses = false;
}

test('a post of 500 emoji is published and shows in the feed', async () => {
  const text = '🚶'.repeat(500);
  const app = await writePost(text);
  expect(screen.getByText('500 / 500')).toBeOnTheScreen();
  await app.tap('Post');
  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your post')).toBeNull();
});

test('a post of 501 emoji is refused without a request', async () => {
  const app = await writePost('🚶'.repeat(501));
  await app.tap('Post');
  expect(screen.getByText('That’s 1 character too long.')).toBeOnTheScreen();
  expect(app.server.listRequests('POST /posts')).toEqual([]);
});

test('the first post needs a display name and agreement to the rules', async () => {
  const app = await writePost('Hello', {
    displayName: '',
    communityRulesAccepted: false,
  });
  await app.tap('Post');
  await app.tap('Agree and post');
  expect(
    screen.getByText('Enter the name that others will see.'),
  ).toBeOnTheScreen();
  expect(listStoredTexts(app)).toEqual([]);

  await app.fill('Display name', ' Sammy ');
  await app.tap('Agree and post');
  expect(app.sam.user).toMatchObject({
    displayName: 'Sammy',
    communityRulesAccepted: true,
  });
  expect(listStoredTexts(app)).toEqual(['Hello']);
});

test('a photo shows its progress and may take longer than other requests', async () => {
  const app = await writePost('Hello');
  await addPhoto(app);
  app.server.delayMs = 60_000;
  await app.tap('Post');
  expect(screen.getByText('Sending photo · 100%')).toBeOnTheScreen();
  app.server.delayMs = 0;
  await app.advance(60_000);
  expect(screen.getByLabelText('Open Sam’s photo')).toBeOnTheScreen();
});

test('an oversized photo is refused when it is picked', async () => {
  const app = await writePost('Hello');
  await addPhoto(app, {...PHOTO, sizeBytes: MAX_IMAGE_BYTES + 1});
  expect(screen.getByText(/larger than 10 MB/)).toBeOnTheScreen();
  await app.tap('Post');
  expect(countUploads(app)).toBe(0);
});

test('a retry keeps the draft and reuses the upload', async () => {
  const app = await writePost('Hello');
  await addPhoto(app);
  app.server.refusal = {status: 500, line: 'POST /posts'};
  await app.tap('Post');
  expect(screen.getByText('Not posted yet')).toBeOnTheScreen();

  app.server.refusal = null;
  await app.tap('Post');
  expect(app.tables.posts).toMatchObject([
    {text: 'Hello', imageUrl: expect.any(String)},
  ]);
  expect(countUploads(app)).toBe(1);
});

test('an expired upload is sent again', async () => {
  const app = await writePost('Hello');
  await addPhoto(app);
  app.server.refusal = {status: 500, line: 'POST /posts'};
  await app.tap('Post');
  app.server.refusal = null;
  app.sam.unusedMediaUrls.clear();
  await app.tap('Post');
  expect(screen.getByText(/needs to be sent again/)).toBeOnTheScreen();

  await app.tap('Post');
  expect(listStoredTexts(app)).toEqual(['Hello']);
});

test('a retry after a lost response publishes once', async () => {
  const app = await writePost('Hello');
  await postWithLostResponse(app);
  await app.tap('Post');
  expect(listStoredTexts(app)).toEqual(['Hello']);
});

test('an edit after a lost response replaces the post', async () => {
  const app = await writePost('Helo');
  await postWithLostResponse(app);
  await app.fill('Your post', 'Hello');
  await app.tap('Post');
  expect(listStoredTexts(app)).toEqual(['Hello']);
});

test('going back asks before typed text is lost', async () => {
  const app = await writePost('Hello');
  await app.tap('Back');
  await app.tap('Keep writing');
  expect(screen.getByLabelText('Your post')).toHaveDisplayValue('Hello');
});

test('going back without text asks nothing', async () => {
  const app = await writePost(' ');
  await app.tap('Back');
  expect(screen.queryByLabelText('Your post')).toBeNull();
});

test('discarding during the upload publishes nothing', async () => {
  const app = await writePost('Hello');
  await addPhoto(app);
  app.server.delayMs = 5000;
  await app.tap('Post');
  await app.tap('Back');
  await app.tap('Discard');
  await app.advance(10_000);
  expect(screen.queryByLabelText('Your post')).toBeNull();
  expect(listStoredTexts(app)).toEqual([]);
});

test('discarding after a lost response deletes the stored post', async () => {
  const app = await writePost('Hello');
  await postWithLostResponse(app);
  await app.tap('Back');
  await app.tap('Discard');
  expect(listStoredTexts(app)).toEqual([]);
});

test('discarding before the response arrives deletes the stored post', async () => {
  const app = await writePost('Hello');
  app.server.delayMs = 5000;
  await app.tap('Post');
  await app.tap('Back');
  await app.tap('Discard');
  await app.advance(10_000);
  expect(listStoredTexts(app)).toEqual([]);
});

test('discarding while an edit replaces the stored post publishes nothing', async () => {
  const app = await writePost('Helo');
  await postWithLostResponse(app);
  await app.fill('Your post', 'Hello');
  app.server.delayMs = 5000;
  await app.tap('Post');
  await app.tap('Back');
  await app.tap('Discard');
  await app.advance(20_000);
  expect(listStoredTexts(app)).toEqual([]);
});

test('Share on the Summary prefills a post', async () => {
  const app = await renderMemberApp();
  await app.addDevice();
  await app.tap(/^Start/);
  await app.tap('Start');
  await app.advance(125_000);
  await app.tap('Stop');
  await app.advance(5000);
  await app.tap('Share');
  expect(screen.getByLabelText('Your post')).toHaveDisplayValue(
    /^Just walked [\d.]+ km in 2 minutes/,
  );
});
