import type { Language, Role } from '@free-goods/domain/accounts';
import type { CampaignState, PledgeState } from '@free-goods/domain/campaigns';
import type { Message, Thread } from '@free-goods/domain/chat';
import type { Vector } from '@free-goods/domain/geo';
import type { Condition, GiftState } from '@free-goods/domain/gifts';
import type { NotificationKind } from '@free-goods/domain/notifications';
import type { DecisionAction, ReportKind, ReportReason } from '@free-goods/domain/safety';
import type { Kysely } from 'kysely';

export interface LocationColumns {
  lat: number;
  lng: number;
  town: string;
  street: string | null;
  house_number: string | null;
}

/** How many standing decisions of moderators hide a thing, or suspend a user. */
interface Sanctioned {
  sanctions: number;
}

/** Times are milliseconds since the epoch, from the server's clock. */
export interface Tables {
  /** A deleted user keeps a blank row, to which their messages still refer. */
  users: Sanctioned & {
    id: string;
    email: string;
    password_hash: string;
    display_name: string;
    language: Language;
    role: Role;
    deleted_at: number | null;
    wants_push: 0 | 1;
    wants_mail: 0 | 1;
    /** Set once the address is confirmed. It lets a mail's link switch mails off. */
    mail_key: string | null;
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
  mail_links: { hash: string; user_id: string; purpose: 'reset' | 'confirm'; expires_at: number };
  jobs: {
    id: string;
    kind: string;
    user_id: string | null;
    payload: string;
    run_at: number;
    attempts: number;
  };
  rate_uses: { key: string; expires_at: number };
  idempotency_keys: {
    user_id: string;
    key: string;
    request_hash: string;
    result_id: string;
    expires_at: number;
  };
  photos: Sanctioned & { key: string; user_id: string; unused_since: number | null };
  photo_uses: { photo_key: string; used_by: string };
  gifts: LocationColumns &
    Sanctioned & {
      id: string;
      owner_id: string;
      /** A JSON list of photo keys, in order. */
      photos: string;
      description: string;
      /** The description's search terms, each after a space. */
      terms: string;
      /** The description's words for each thing that it names, to show why a search found it. */
      names: string;
      condition: Condition;
      state: GiftState;
      reserved_by: string | null;
      reserved_at: number | null;
      collected_at: number | null;
      /** When the giver was asked whether it is still there. */
      asked_at: number | null;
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
    Sanctioned &
    Vector & {
      id: string;
      owner_id: string;
      title: string;
      goal: string;
      cover_photo: string | null;
      /** The search terms of the title, the goal and the items, each after a space. */
      terms: string;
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
  messages: Sanctioned & {
    thread_id: string;
    seq: number;
    id: string;
    kind: Message['kind'];
    sender_id: string;
    text: string;
    sent_at: number;
  };
  /** A row for each thread whose reservation or pledge is still under way. */
  handovers: {
    thread_id: string;
    owner_id: string;
    /** The message that proposed the pickup. */
    pickup_seq: number | null;
    pickup_at: number | null;
    pickup_zone: string | null;
    proposed_by: string | null;
    agreed_at: number | null;
    /** From when the giver is offered to release the gift. Null for a pledge. */
    release_at: number | null;
    release_told_at: number | null;
  };
  track_records: { user_id: string; given: number; collected: number };
  gift_watches: { gift_id: string; user_id: string };
  notifications: {
    user_id: string;
    ref_id: string;
    kind: NotificationKind;
    id: string;
    actor_id: string | null;
    stage: 'new' | 'mailed' | 'read';
    created_at: number;
  };
  /** `address` is an Expo token or, with `web_keys`, a Web Push endpoint. */
  push_targets: { sign_in_id: string; user_id: string; address: string; web_keys: string | null };
  alerts: {
    id: string;
    user_id: string;
    q: string;
    lat: number;
    lng: number;
    radius_km: number;
    created_at: number;
  };
  /** `reach` is the alert's radius, as a squared chord. */
  alert_keys: Vector & { key: string; band: number; alert_id: string; reach: number };
  index_versions: { name: string; version: string };
  server_secrets: { name: string; value: string };
  blocks: { user_id: string; other_id: string; created_at: number };
  reports: {
    id: string;
    kind: ReportKind;
    ref_id: string;
    author_id: string;
    reporter_id: string | null;
    contact: string | null;
    reason: ReportReason;
    note: string;
    excerpt: string;
    /** A JSON list of the reported photos' keys. */
    photo_keys: string;
    /** A JSON list of thumbnails, in Base64. */
    photos: string;
    /** Null while the report is open. */
    decision_id: string | null;
    created_at: number;
  };
  decisions: {
    id: string;
    report_id: string;
    moderator_id: string;
    action: DecisionAction;
    kind: ReportKind;
    ref_id: string;
    user_id: string;
    reason: string;
    created_at: number;
    /** A JSON list of the reported photos, which the thing may since have let go. */
    photo_keys: string;
    /** A hash of the suspended user's address, for as long as the suspension lasts. */
    barred_email: string | null;
    ends_at: number | null;
    lifted_at: number | null;
    lifted_by: string | null;
    lift_reason: string | null;
  };
}

export type Db = Kysely<Tables>;
