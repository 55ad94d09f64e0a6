import type {AxiosInstance} from 'axios';
import {v4 as createUuid} from 'uuid';
import {fetchJson} from '../../src/api/fetchJson';
import {zPostPage} from '../../src/api/generated/zod.gen';
import {uploadMedia} from '../../src/api/uploadMedia';
import {drawDemoPhoto} from './drawDemoPhoto';

/** Oldest first. */
const DEMO_POSTS = [
  {
    author: 'Lena',
    text: 'Seven days in a row! The trick was putting the pad where I can’t ignore it.',
    likers: ['Sam', 'Priya'],
  },
  {
    author: 'Sam',
    text: 'What speed do you all type at? Anything over 3.5 and my spelling goes.',
    likers: ['Lena'],
  },
  {
    author: 'Marco',
    text: 'Ten minutes of Pet Mode and the dog now waits by the pad every morning. 🐕',
    likers: ['Priya', 'Lena'],
  },
  {
    author: 'Priya',
    text: 'A month of meetings on the pad, and this morning the real hills felt easy.',
    likers: ['Sam', 'Marco', 'Lena'],
    hasPhoto: true,
  },
];

/** Fills an empty feed. `clients` holds a signed-in client for each display name. */
export async function loadDemoPosts(
  clients: Map<string, AxiosInstance>,
): Promise<void> {
  const feeds = await Promise.all(
    [...clients.values()].map(http =>
      fetchJson(http, zPostPage, {url: '/posts'}),
    ),
  );
  if (feeds.some(({posts}) => posts.length > 0)) {
    return;
  }
  for (const {author, text, likers, hasPhoto} of DEMO_POSTS) {
    const http = clients.get(author)!;
    const id = createUuid();
    const imageUrl = hasPhoto ? await uploadDemoPhoto(http) : undefined;
    await http.post('/posts', {id, text, imageUrl});
    for (const liker of likers) {
      await clients.get(liker)!.post(`/posts/${id}/like`);
    }
  }
}

function uploadDemoPhoto(http: AxiosInstance): Promise<string> {
  const file = new Blob([new Uint8Array(drawDemoPhoto())], {type: 'image/png'});
  return uploadMedia(http, {uri: '', sizeBytes: file.size, file});
}
