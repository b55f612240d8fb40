export {api, photoUri} from './client';
export {ApiError, errorMessage, isUnanswered} from './errors';
