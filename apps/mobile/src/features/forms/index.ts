export { type Draft, eraseDrafts, useDraft } from './draft';
export { DraftScreen } from './draft-screen';
export type { Subject } from './send-draft';
export { useDraftForm } from './use-draft-form';
export { WriteFailure } from './write-failure';
