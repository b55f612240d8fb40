export {api, apiWith, photoUri} from './client';
export {ApiError, errorMessage, isUnanswered} from './errors';
