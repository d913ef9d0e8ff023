export { BlockedPeople } from './blocked-people';
export { DecisionCard, DecisionsScreen, HiddenNotice, OwnDecisions } from './decisions';
export { NoticeScreen } from './notice-screen';
export { ReportButton, ReportSheet } from './report-sheet';
export { useSafetyText } from './texts';
