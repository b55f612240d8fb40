import type {Handlers} from '../http/handlers';
import type {Services} from '../services';
import {searchPlaces} from './search';
import {Towns} from './towns';

export function placeRoutes({storage, onClose}: Services): Handlers<'searchPlaces'> {
  const towns = new Towns();
  onClose(() => towns.close());

  return {
    async searchPlaces({query: {q, lat, lng}}) {
      const near = lat === undefined || lng === undefined ? undefined : {lat, lng};
      return {items: await searchPlaces({towns, db: storage.reader}, q, near), next: null};
    },
  };
}
