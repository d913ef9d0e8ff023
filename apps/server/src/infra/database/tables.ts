import type { Language } from '@free-goods/domain/accounts';
import type { CampaignState, PledgeState } from '@free-goods/domain/campaigns';
import type { Message, Thread } from '@free-goods/domain/chat';
import type { Vector } from '@free-goods/domain/geo';
import type { Condition, GiftState } from '@free-goods/domain/gifts';
import type { Kysely } from 'kysely';

export interface LocationColumns {
  lat: number;
  lng: number;
  town: string;
  street: string | null;
  house_number: string | null;
}

/** Times are milliseconds since the epoch, from the server's clock. */
export interface Tables {
  users: {
    id: string;
    email: string;
    password_hash: string;
    display_name: string;
    language: Language;
    created_at: number;
  };
  sign_ins: { id: string; user_id: string; expires_at: number };
  tokens: {
    hash: string;
    sign_in_id: string;
    kind: 'access' | 'refresh';
    generation: number;
    expires_at: number;
  };
  rate_uses: { key: string; expires_at: number };
  idempotency_keys: {
    user_id: string;
    key: string;
    request_hash: string;
    result_id: string;
    expires_at: number;
  };
  photos: { key: string; user_id: string; unused_since: number | null };
  photo_uses: { photo_key: string; used_by: string };
  gifts: LocationColumns & {
    id: string;
    owner_id: string;
    /** A JSON list of photo keys, in order. */
    photos: string;
    description: string;
    /** The description's search terms, each after a space. */
    terms: string;
    condition: Condition;
    state: GiftState;
    reserved_by: string | null;
    reserved_at: number | null;
    collected_at: number | null;
    thread_id: string | null;
    version: number;
    created_at: number;
    updated_at: number;
  };
  gift_cells: {
    key: string;
    band: number;
    east: number;
    gift_id: string;
    term: string;
    x: number;
    y: number;
    z: number;
  };
  campaigns: LocationColumns &
    Vector & {
      id: string;
      owner_id: string;
      title: string;
      goal: string;
      cover_photo: string | null;
      start_at: number;
      end_at: number;
      state: CampaignState;
      version: number;
    };
  campaign_items: {
    id: string;
    campaign_id: string;
    position: number;
    name: string;
    needed: number;
    received: number;
  };
  pledges: {
    id: string;
    campaign_id: string;
    item_id: string;
    donor_id: string;
    quantity: number;
    state: PledgeState;
    thread_id: string;
    created_at: number;
  };
  threads: {
    id: string;
    kind: Thread['kind'];
    ref_id: string;
    title: string;
    photo: string | null;
    last_seq: number;
  };
  thread_members: {
    thread_id: string;
    user_id: string;
    other_id: string;
    read_seq: number;
    unread_count: number;
    last_message_at: number;
  };
  messages: {
    thread_id: string;
    seq: number;
    id: string;
    kind: Message['kind'];
    sender_id: string;
    text: string;
    sent_at: number;
  };
}

export type Db = Kysely<Tables>;
