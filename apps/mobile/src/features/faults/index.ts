export { CrashBoundary } from './crash-boundary';
export { useErrorReports } from './error-reports';
