import CollectorJobs from '../../components/collector/CollectorJobs';
import { useUser } from '../../context/AppContext';

const JOBS_BY_ROLE = { collector: CollectorJobs };

export default function Jobs() {
  const RoleJobs = JOBS_BY_ROLE[useUser().role];
  return RoleJobs ? <RoleJobs /> : null;
}
