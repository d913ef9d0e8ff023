import { readFileSync } from 'node:fs';
import { screen, waitFor } from '@testing-library/react-native';
import { KeyboardAvoidingView, Platform, Share } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { open, openAs, press, resetPhone, see, traffic, type } from './testing/phone';
import { LUGANO, PASSWORD, startServer } from './testing/server';

const { storedFor } = require('./features/session');
const { linkingFor } = require('./navigation/linking');

let [server, me, other, moderator] = [];
beforeAll(async () => {
  server = await startServer();
  moderator = await server.signUp('Moderator');
  server.run('user', 'role', moderator.email, 'moderator');
});
beforeEach(async () => {
  await resetPhone(server.url);
  [me, other] = await Promise.all([server.signUp('Taker'), server.signUp('Giver')]);
});
afterAll(async () => {
  await resetPhone(server.url);
  await server.stop();
});

const serverHas = (path, expected, user = me) =>
  waitFor(async () => expect(await user.get(path)).toMatchObject(expected));
const reserve = async (description) => me.post(`/gifts/${(await other.publish(description)).id}/reserve`);
const report = async (description) =>
  other.post('/reports', { kind: 'gift', refId: (await me.publish(description)).id, reason: 'spam' });
const location = { ...LUGANO, pinnedTown: 'Lugano', street: '', houseNumber: '' };

async function sanction(action) {
  await report('Cheap watches');
  const { id } = (await moderator.get('/moderation/reports')).items.find(({ author }) => author.id === me.id);
  await moderator.post(`/moderation/reports/${id}/decide`, { action, reason: 'It advertises', days: 7 });
}

/** Only the server can tell that a token is wrong, so this shows that the link's token reached it. */
async function followExpiredLink(path, action) {
  const token = 'expired'.repeat(6);
  await open(`${path}#token=${token}`);
  await press(action);
  await waitFor(() => expect(JSON.stringify(traffic.requests)).toContain(token));
}

const visits = {
  async Welcome() {
    await open('welcome');
    await type('E-mail', me.email);
    await type('Password', PASSWORD);
    await press('Sign in');
    await see('Give');
  },
  async Forgot() {
    await open('forgot');
    await see(/sends no e-mail/);
  },
  async Reset() {
    const [token] = /#token=\S+/.exec(server.run('user', 'reset-link', me.email));
    await open(`${server.url}/app/reset${token}`);
    await type('New password', 'another long password');
    await press('Set a new password');
    await see(/Your password is changed/);
  },
  async ConfirmEmail() {
    await followExpiredLink('confirm', 'Confirm my address');
    await see(/This link has expired/);
  },
  Unsubscribe: () => followExpiredLink('unsubscribe', 'Stop notification e-mails'),
  async Legal() {
    await open('rules');
    await see(/The operator has given no contact/);
    await press('Report content by its link');
    await see(/Anyone can tell the moderators/);
  },
  async Notice() {
    const { id } = await other.publish('A doubtful thing');
    await open(`notice?link=${encodeURIComponent(`${server.url}/share/gifts/${id}`)}`);
    await type('Why should it be removed?', 'It is not allowed to give this away.');
    await press('Send report');
    await see(/A moderator will look at it/);
  },
  async Home() {
    await other.publish('A wooden sledge');
    await openAs(me, '');
    await press(/A wooden sledge/);
    await see('Reserve');
  },
  async NewGift() {
    // The draft has the name and shape that version 0.1 stored.
    const values = {
      photos: [{ key: await me.upload() }],
      description: 'A copper kettle',
      condition: 'partial',
      location,
    };
    await storedFor(me.id, 'draft/new').write({ values });
    await openAs(me, 'give');
    await screen.findByDisplayValue('A copper kettle');
    await press('Publish');
    await see('Give another');
    await serverHas('/me/gifts', { items: [{ description: 'A copper kettle', condition: 'partial' }] });
  },
  async EditGift() {
    const { id } = await me.publish('A wooden stool');
    await openAs(me, `gifts/${id}/edit`);
    await screen.findByDisplayValue('A wooden stool');
    await type('Description', 'A piano stool');
    await press('Save');
    await serverHas(`/gifts/${id}`, { description: 'A piano stool' });
  },
  async Gift() {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const { id } = await other.publish('A brass lamp');
    await openAs(me, `gifts/${id}`);
    await press('Share');
    const field = Platform.OS === 'android' ? 'message' : 'url';
    expect(share).toHaveBeenCalledWith({ [field]: `${server.url}/share/gifts/${id}` });
    await press('Reserve');
    await see('You reserved this gift');
  },
  async Campaigns() {
    await other.launch('A room for homework', 'Desk');
    await openAs(me, 'campaigns');
    await press(/A room for homework/);
    await see('0 of 4 received');
  },
  async NewCampaign() {
    // As version 0.1 stored it.
    const items = [{ name: 'Shelf', quantityNeeded: '2' }];
    const draft = {
      title: 'A library',
      goal: 'Books for everyone here',
      coverPhoto: null,
      location,
      durationDays: '30',
      items,
    };
    await storedFor(me.id, 'campaign-draft').write(draft);
    await openAs(me, 'campaigns/new');
    await screen.findByDisplayValue('A library');
    await press('Launch');
    await serverHas('/me/campaigns', { items: [{ title: 'A library', items: [{ name: 'Shelf' }] }] });
  },
  async EditCampaign() {
    const { id } = await me.launch('A kitchen', 'Pot');
    await openAs(me, `campaigns/${id}/edit`);
    await screen.findByDisplayValue('A kitchen');
    await type('Title', 'A shared kitchen');
    await press('Save');
    await serverHas(`/campaigns/${id}`, { title: 'A shared kitchen' });
  },
  async Campaign() {
    await openAs(me, `campaigns/${(await other.launch('A workshop', 'Hammer')).id}`);
    await press('Donate: Hammer');
    await type('Quantity', '3');
    await press(/^Donate$/);
    await serverHas('/me/pledges', { items: [{ quantity: 3 }] });
  },
  async Matches() {
    await other.publish('A red bicycle');
    await openAs(me, `campaigns/${(await me.launch('Rides to school', 'Bicycle')).id}/matches`);
    await press(/A red bicycle/);
    await see('Reserve');
  },
  async Messages() {
    await reserve('A travel cot');
    await openAs(me, 'messages');
    await press(/Giver/);
    await see('Propose a time');
  },
  async Thread() {
    const { threadId } = await reserve('A hall mirror');
    await openAs(me, `messages/${threadId}`);
    await see('You reserved this gift');
    await type('Write a message', 'Is six fine?');
    await press('Send');
    await serverHas(`/threads/${threadId}/messages`, { items: [{}, { text: 'Is six fine?' }] }, other);
    await other.post(`/threads/${threadId}/messages`, { text: 'It is.' });
    await see('It is.');
  },
  async Profile() {
    await me.publish('A steel toaster');
    await openAs(me, 'profile');
    await see('A steel toaster');
    await press(/^Sign out$/);
    await see('Sign out?');
    await press(/^Sign out$/);
    await see('Forgot your password?');
  },
  async Notifications() {
    await other.post(`/gifts/${(await me.publish('A woollen rug')).id}/reserve`);
    await openAs(me, 'notifications');
    await press(/Giver/);
    await see('Giver reserved this gift');
  },
  async Decisions() {
    await sanction('remove');
    await openAs(me, 'decisions');
    await see('Reason: It advertises');
  },
  async Suspended() {
    await sanction('suspend');
    await openAs(me, 'suspended');
    await see('Your account is suspended');
    await see('Reason: It advertises');
  },
  async Moderation() {
    await report('Pills for sale');
    await openAs(moderator, 'moderation');
    await see(/Pills for sale/);
    await press('Remove');
    await type('Reason', 'Medicines are not allowed');
    await press('Remove');
    await waitFor(async () =>
      expect((await moderator.get('/moderation/decisions')).items[0].reason).toMatch(/Medicines/),
    );
  },
};

test('every screen has an address and a test', () => {
  const source = ['navigator', 'member-area']
    .map((name) => readFileSync(`${__dirname}/navigation/${name}.tsx`))
    .join();
  const names = Array.from(source.matchAll(/<Stack\.Screen\s+name="(\w+)"/g), ([, name]) => name).sort();
  expect(Object.keys(visits).sort()).toEqual(names);
  expect(Object.keys(linkingFor('').config.screens).sort()).toEqual(names);
});

test.each(Object.keys(visits))('%s shows its content and does its work', async (name) => {
  await visits[name]();
  // What is on top keeps clear of all four edges, and of the keyboard.
  const frame = screen.UNSAFE_getAllByType(SafeAreaView).findLast(({ props }) => props.role === 'main');
  expect(frame.props.edges).toBeUndefined();
  expect(frame.findAllByType(KeyboardAvoidingView)[0].props.behavior).toBe('padding');
});
