export {api, photoUri} from './client';
export {ApiError, errorMessage} from './errors';
