import useStoredDesign from '../../../hooks/useStoredDesign';
import PlanView from './PlanView';

export default function DesignThumbnail({ projectId }) {
  const { data: design } = useStoredDesign(projectId);
  return design?.modules.length > 0 && <PlanView modules={design.modules} />;
}
