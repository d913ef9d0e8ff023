// The rules of gifts, campaigns, pledges, blocks and deletion, written again as plainly as can be. It uses none of
// the product's code. Each action changes the model and returns nothing, or returns the code of its refusal.

const isOpen = ({ state }) => state === 'pending' || state === 'accepted';

export class Model {
  gifts = [];
  campaigns = [];
  pledges = [];
  threads = [];
  blocks = new Set<string>();
  deleted = new Set();
  day = 0;

  areApart(one, other) {
    return this.blocks.has(`${one.id} ${other.id}`) || this.blocks.has(`${other.id} ${one.id}`);
  }

  sees(user, { owner }) {
    return !this.deleted.has(owner) && !this.areApart(user, owner);
  }

  heldBy(user) {
    return this.gifts.filter((gift) => gift.state === 'reserved' && gift.taker === user);
  }

  reserve(user, gift) {
    if (!this.sees(user, gift)) return 'NOT_FOUND';
    if (gift.owner === user) return 'OWN_GIFT';
    if (gift.state === 'reserved') return gift.taker === user ? undefined : 'ALREADY_RESERVED';
    if (gift.state !== 'available') return 'WRONG_STATE';
    if (this.heldBy(user).length === 5) return 'RESERVATION_LIMIT';
    Object.assign(gift, { state: 'reserved', taker: user });
  }

  step(user, gift, step) {
    const free = { taker: null, collected: false };
    const [people, isPossible, change] = {
      cancel: [[gift.owner, gift.taker], gift.state === 'reserved', { ...free, state: 'available' }],
      collect: [[gift.taker], gift.state === 'reserved' && !gift.collected, { collected: true }],
      give: [[gift.owner], gift.state === 'reserved', { state: 'given' }],
      withdraw: [
        [gift.owner],
        ['available', 'reserved'].includes(gift.state),
        { ...free, state: 'withdrawn' },
      ],
      edit: [[gift.owner], ['available', 'reserved'].includes(gift.state), {}],
    }[step];
    if (!this.sees(user, gift)) return 'NOT_FOUND';
    if (!people.includes(user)) return 'FORBIDDEN';
    if (!isPossible) return 'WRONG_STATE';
    Object.assign(gift, change);
  }

  total(item, state) {
    return this.pledges.reduce(
      (sum, each) => sum + (each.item === item && each.state === state ? each.quantity : 0),
      0,
    );
  }

  open(item) {
    return Math.max(0, item.needed - this.total(item, 'received') - this.total(item, 'accepted'));
  }

  cancelPledges(isConcerned) {
    for (const pledge of this.pledges) if (isOpen(pledge) && isConcerned(pledge)) pledge.state = 'cancelled';
  }

  close(campaign, state) {
    campaign.state = state;
    this.cancelPledges((pledge) => pledge.campaign === campaign);
  }

  completeIfFull(campaign) {
    if (campaign.items.every((item) => this.total(item, 'received') >= item.needed))
      this.close(campaign, 'completed');
  }

  manage(user, campaign, change = (): string | undefined => undefined) {
    if (!this.sees(user, campaign)) return 'NOT_FOUND';
    if (campaign.owner !== user) return 'FORBIDDEN';
    return campaign.state === 'active' ? change() : 'WRONG_STATE';
  }

  reduce(user, campaign, item, needed) {
    return this.manage(user, campaign, () => {
      if (needed > item.needed || needed < this.total(item, 'received')) return 'VALIDATION';
      item.needed = needed;
      this.completeIfFull(campaign);
    });
  }

  pledge(donor, campaign, item, quantity, id) {
    if (!this.sees(donor, campaign)) return 'NOT_FOUND';
    if (campaign.owner === donor) return 'OWN_CAMPAIGN';
    if (campaign.state !== 'active') return 'WRONG_STATE';
    if (quantity > this.open(item)) return 'ONLY_N_NEEDED';
    this.pledges.push({ id, donor, owner: campaign.owner, campaign, item, quantity, state: 'pending' });
  }

  decide(user, pledge, action) {
    const [person, isPossible, state] = {
      accept: [pledge.owner, pledge.state === 'pending', 'accepted'],
      decline: [pledge.owner, pledge.state === 'pending', 'declined'],
      receive: [pledge.owner, pledge.state === 'accepted', 'received'],
      cancel: [pledge.donor, isOpen(pledge), 'cancelled'],
    }[action];
    if (![pledge.owner, pledge.donor].includes(user) || this.deleted.has(pledge.owner)) return 'NOT_FOUND';
    if (user !== person) return 'FORBIDDEN';
    if (!isPossible) return 'WRONG_STATE';
    if (action === 'accept' && pledge.quantity > this.open(pledge.item)) return 'ONLY_N_NEEDED';
    pledge.state = state;
    if (action === 'receive') this.completeIfFull(pledge.campaign);
  }

  send(user, { owner, taker }) {
    if (user !== owner && user !== taker) return 'NOT_FOUND';
    if (this.deleted.has(owner) || this.deleted.has(taker) || this.areApart(owner, taker)) return 'FORBIDDEN';
  }

  part(areConcerned) {
    for (const gift of this.gifts)
      if (gift.state === 'reserved' && areConcerned([gift.owner, gift.taker]))
        Object.assign(gift, gift.collected ? { state: 'given' } : { state: 'available', taker: null });
    this.cancelPledges(({ owner, donor }) => areConcerned([owner, donor]));
  }

  block(user, other) {
    if (user === other) return 'FORBIDDEN';
    this.blocks.add(`${user.id} ${other.id}`);
    this.part((people) => people.includes(user) && people.includes(other));
  }

  delete(user) {
    this.deleted.add(user);
    this.part((people) => people.includes(user));
  }

  pass(days) {
    this.day += days;
    for (const campaign of this.campaigns)
      if (campaign.state === 'active' && campaign.lastDay <= this.day) this.close(campaign, 'expired');
  }
}
