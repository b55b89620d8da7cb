export * from './night';
export { fitNight, outlookOf } from './outlook';
export type { Traffic } from './stays';
export * from './times';
export * from './timetable';
