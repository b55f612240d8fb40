export {mayJoin, sitesNamed} from './activeSite';
export * from './choices';
export * from './fence';
export * from './fixes';
export * from './geo';
export * from './person';
export * from './recipients';
export {EXIT_CONFIRM_MS, SHIFT_LIMIT_MS, SILENCE_BLIND_MS, nextDeadline, settle} from './settle';
export * from './siteDay';
