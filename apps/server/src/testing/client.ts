import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

export const LUGANO = { lat: 46.0101, lng: 8.96 };
export const PASSWORD = 'a long password';

export function plainImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

/** A plain HTTP client, as any other program would be. */
export function clientFor(url: string, firstToken?: string) {
  let token = firstToken;
  async function send(method: string, path: string, content?: unknown, headers = {}) {
    const isJson = content !== undefined && !(content instanceof FormData);
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(content) : content,
    });
    const isFile = !response.headers.get('content-type')?.includes('application/json');
    const body = isFile ? Buffer.from(await response.arrayBuffer()) : await response.json();
    return { status: response.status, headers: response.headers, body };
  }
  return {
    send,
    async signIn(email: string, password = PASSWORD) {
      const answer = await send('POST', '/auth/login', { email, password });
      token = answer.body.token;
      return answer;
    },
    get: (path: string) => send('GET', path),
    post: (path: string, content?: unknown, headers = {}) => send('POST', path, content, headers),
    patch: (path: string, content: unknown) => send('PATCH', path, content),
    put: (path: string, content?: unknown) => send('PUT', path, content),
    delete: (path: string) => send('DELETE', path),
    upload(file: Buffer, headers = {}) {
      const form = new FormData();
      form.append('file', new Blob([file]), 'photo');
      return send('POST', '/photos', form, headers);
    },
  };
}

export async function signUp(url: string, account = {}) {
  const details = {
    email: `${randomUUID()}@example.org`,
    password: PASSWORD,
    displayName: 'Neighbour',
    language: 'en',
    ...account,
  };
  const { body: credentials } = await clientFor(url).post('/auth/signup', details);
  const client = clientFor(url, credentials.token);
  async function giftInput(changes = {}, photo?: Buffer) {
    const { body } = await client.upload(photo ?? (await plainImage().jpeg().toBuffer()));
    const location = { ...LUGANO, town: 'Lugano', street: 'Via Nassa', houseNumber: '5' };
    return {
      photos: [body.key],
      description: 'A brass reading lamp',
      condition: 'working',
      location,
      ...changes,
    };
  }
  const publish = async (changes = {}, photo?: Buffer) =>
    (await client.post('/gifts', await giftInput(changes, photo))).body;
  async function launch(changes = {}) {
    const { photos, location } = await giftInput();
    const items = [{ name: 'Chair', quantityNeeded: 4 }];
    const input = {
      title: 'A room for homework',
      goal: '',
      coverPhoto: photos[0],
      location,
      durationDays: 10,
      items,
    };
    return (await client.post('/campaigns', { ...input, ...changes })).body;
  }
  const pledge = async ({ id, items }, quantity = 1) =>
    (await client.post(`/campaigns/${id}/pledges`, { campaignItemId: items[0].id, quantity })).body;
  const list = async (path: string) => (await client.get(path)).body.items;
  const signInAgain = () => client.signIn(details.email, details.password);
  const { id } = credentials.user;
  return {
    ...client,
    ...credentials,
    id,
    email: details.email,
    giftInput,
    publish,
    launch,
    pledge,
    list,
    signInAgain,
  };
}
