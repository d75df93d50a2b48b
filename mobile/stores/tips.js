/** The campus tips that were last fetched, kept so that they show offline. */
import { createPersistedStore } from './persistedStore';

export const useKeptTips = createPersistedStore('tips', { tips: [] });
