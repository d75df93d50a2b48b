/** The last fetched campus list, so that the campus's name and calendar are known offline. */
import { createPersistedStore } from './persistedStore';

export const useCachedCampuses = createPersistedStore('campuses', { campuses: undefined });
