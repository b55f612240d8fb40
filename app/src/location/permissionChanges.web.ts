import {warn} from 'src/helpers/warn';

/** A browser's permissions change from its address bar, with the page still open. */
export function onPermissionChange(listener: () => void): void {
  navigator.permissions
    .query({name: 'geolocation'})
    .then(status => status.addEventListener('change', listener), warn);
}
