import { z } from 'zod';
import { emailAddress, person } from '../accounts';
import { idParams, numberBetween, timestamp } from '../api';
import { line, paragraph } from '../text';

export const reportKinds = ['gift', 'campaign', 'message', 'user'] as const;
export const reportReasons = ['prohibited', 'scam', 'abuse', 'spam', 'other'] as const;
export const decisionActions = ['dismiss', 'remove', 'suspend'] as const;

export const safetyLimits = {
  link: { min: 1, max: 300 },
  note: { min: 0, max: 1000 },
  explanation: { min: 10, max: 1000 },
  reason: { min: 5, max: 1000 },
  suspensionDays: { min: 1, max: 365 },
} as const;

export const reportInput = z.object({
  kind: z.enum(reportKinds),
  refId: idParams.shape.id,
  reason: z.enum(reportReasons),
  note: paragraph(safetyLimits.note).default(''),
});

export const noticeInput = z.object({
  /** The address of a gift or a campaign, in the app or as shared. */
  link: line(safetyLimits.link),
  reason: z.enum(reportReasons),
  explanation: paragraph(safetyLimits.explanation),
  contact: z.union([line({ min: 0, max: 0 }), emailAddress], 'invalid_email').default(''),
});

export const reasonInput = z.object({ reason: paragraph(safetyLimits.reason) });

export const decisionInput = reasonInput.extend({
  action: z.enum(decisionActions),
  /** How long a suspension lasts. */
  days: numberBetween(safetyLimits.suspensionDays.min, safetyLimits.suspensionDays.max).int().default(30),
});

export const report = z.object({
  id: z.string(),
  kind: z.enum(reportKinds),
  refId: z.string(),
  author: person,
  /** Null for a notice from the public form. */
  reporter: person.nullable(),
  contact: z.string().nullable(),
  reason: z.enum(reportReasons),
  note: z.string(),
  /** What was reported, as it was then. */
  excerpt: z.string(),
  /** Open reports of the same thing, this one included. */
  reportCount: z.number(),
  /** Removals and suspensions of this author that were not undone. */
  earlierSanctions: z.number(),
  actions: z.array(z.enum(decisionActions)),
  createdAt: timestamp,
});

/** A decision as the people whom it concerns see it. */
export const decision = z.object({
  id: z.string(),
  action: z.enum(decisionActions),
  kind: z.enum(reportKinds),
  refId: z.string(),
  /** Whether it is about the viewer's own content, or answers their report. */
  concerns: z.enum(['me', 'myReport']),
  excerpt: z.string().nullable(),
  reason: z.string().nullable(),
  endsAt: timestamp.nullable(),
  liftedAt: timestamp.nullable(),
  liftReason: z.string().nullable(),
  createdAt: timestamp,
});

export const logEntry = decision.omit({ concerns: true }).extend({
  moderator: person,
  author: person,
  liftedBy: person.nullable(),
});

export type ReportKind = (typeof reportKinds)[number];
export type ReportReason = (typeof reportReasons)[number];
export type DecisionAction = (typeof decisionActions)[number];
export type ReportInput = z.output<typeof reportInput>;
export type NoticeInput = z.output<typeof noticeInput>;
export type DecisionInput = z.output<typeof decisionInput>;
export type Report = z.output<typeof report>;
export type Decision = z.output<typeof decision>;
export type LogEntry = z.output<typeof logEntry>;
