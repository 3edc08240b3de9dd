import { seriesList } from '../../services/api/pickups';
import { useRecord } from '../useData';

// The resident's repeating pickups, active or paused.
export const useAllSeries = (options) => useRecord(seriesList, options).data?.items ?? [];

// The one that made this pickup, unless it has been stopped.
export const useSeriesOf = (pickup) =>
  useAllSeries({ enabled: Boolean(pickup?.seriesId) }).find(({ id }) => id === pickup?.seriesId);
