import CollectorJobs from '../../components/collector/CollectorJobs';
import ProviderJobs from '../../components/provider/ProviderJobs';
import { useUser } from '../../context/AppContext';

export default function Jobs() {
  return useUser().role === 'provider' ? <ProviderJobs /> : <CollectorJobs />;
}
