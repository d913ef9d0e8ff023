export const REASON = 'This breaks the rules';

export function report(reporter, kind: string, refId: string, details = {}) {
  return reporter.post('/reports', { kind, refId, reason: 'scam', ...details });
}

/** Adds a moderator's errands to their client. */
export function withModeration<User extends { list; post }>(moderator: User) {
  const about = async (path: string, refId: string) =>
    (await moderator.list(`${path}?limit=100`)).find((item) => item.refId === refId && !item.liftedAt);
  const reportOf = (refId: string) => about('/moderation/reports', refId);
  const decisionOn = (refId: string) => about('/moderation/decisions', refId);
  async function decide(refId: string, action: string, details = {}) {
    const { id } = await reportOf(refId);
    return moderator.post(`/moderation/reports/${id}/decide`, { action, reason: REASON, ...details });
  }
  return {
    ...moderator,
    reportOf,
    decisionOn,
    decide,
    undo: async (refId: string) =>
      moderator.post(`/moderation/decisions/${(await decisionOn(refId)).id}/undo`, {
        reason: 'A mistake of ours',
      }),
    async suspend({ id }, days = 30) {
      await report(moderator, 'user', id);
      return decide(id, 'suspend', { days });
    },
  };
}
