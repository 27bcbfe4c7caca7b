import { useServices } from '../../../contexts/ServicesContext';
import useAction from '../../../hooks/useAction';
import useEntitlement from '../../../hooks/useEntitlement';
import { countProjects } from '../../../repositories/projects';

/** Returns a function that runs action while no project exists, or once the user is entitled. */
export default function useProjectLimit(action) {
  const { database } = useServices();
  const { requireEntitlement } = useEntitlement();
  const [runWithinLimit] = useAction(async (...parameters) => {
    const projectCount = await database.runQuery(countProjects);
    if (projectCount === 0 || (await requireEntitlement())) await action(...parameters);
  });
  return runWithinLimit;
}
