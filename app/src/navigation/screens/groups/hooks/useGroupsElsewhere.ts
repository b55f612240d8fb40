import type {Group, Site, SiteMap} from '@jobsite/core/protocol';
import {api} from 'src/apis';
import {queries} from 'src/apis/queries';
import {useAppSelector} from 'src/redux';
import {selectSites} from 'src/redux/sitesSlice';

export interface GroupSource {
  site: Site;
  groups: Group[];
}

/** Each costs a request. */
const JOBS_LOOKED_AT = 5;

const {useGroupsOfJobsQuery} = queries.injectEndpoints({
  endpoints: build => ({
    groupsOfJobs: build.query<Group[][], string[]>({
      query: siteIds => () =>
        Promise.all(siteIds.map(async id => (await api('listGroups', {id})).items)),
    }),
  }),
});

/** The user's latest other jobs, archived ones too, each with their groups that this job lacks. */
export function useGroupsElsewhere(map: SiteMap): GroupSource[] {
  const ownId = useAppSelector(state => state.session.user?.id);
  const jobs = useAppSelector(selectSites)
    .filter(({id, type, role}) => type === 'main' && role === 'foreman' && id !== map.mapId)
    .sort((a, b) => b.createdAt.localeCompare(a.createdAt))
    .slice(0, JOBS_LOOKED_AT);
  const {currentData} = useGroupsOfJobsQuery(jobs.map(({id}) => id));

  const own = (groups: Group[] = []): Group[] => groups.filter(({ownerId}) => ownerId === ownId);
  const taken = new Set(own(map.groups).map(({name}) => name.toLowerCase()));
  return jobs
    .map((site, index) => ({
      site,
      groups: own(currentData?.[index]).filter(({name}) => !taken.has(name.toLowerCase())),
    }))
    .filter(({groups}) => groups.length > 0);
}
