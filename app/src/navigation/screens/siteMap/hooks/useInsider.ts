import {isInsider} from '@jobsite/core/map';
import type {Site} from '@jobsite/core/protocol';
import {useAppSelector} from 'src/redux';
import {selectStanding} from 'src/redux/standingSlice';

/** Whether the user may see this site's crew. Anyone else is sent zeros and an empty roster. */
export const useInsider = (site: Site | undefined): boolean =>
  useAppSelector(state => {
    const standing = selectStanding(state);
    return !!site && !!standing && isInsider(site, standing);
  });
