import { useMemo, useState } from 'react';
import { findJoint, removeJointCovers } from '../../../lib/placement/joint';

/**
 * The offer to remove the cover beside the module last passed to suggestFor. It is derived from the
 * design, so undoing the removal brings it back. previewDesign is shown but never stored.
 */
export default function useJointSuggestion(design, editDesign) {
  const [state, setState] = useState({});
  const joint = useMemo(() => findJoint(design, state.moduleId), [design, state.moduleId]);
  const isPreviewing = Boolean(joint) && state.previewedDesign === design;
  const previewDesign = useMemo(
    () => (isPreviewing ? removeJointCovers(design, joint) : null),
    [isPreviewing, design, joint],
  );

  return {
    joint,
    previewDesign,
    isApplied: state.appliedDesign === design,
    suggestFor: (moduleId) => setState({ moduleId }),
    dismissSuggestion: () => setState({}),
    togglePreview: () =>
      setState({ moduleId: state.moduleId, previewedDesign: isPreviewing ? null : design }),
    applySuggestion: () =>
      setState({ moduleId: state.moduleId, appliedDesign: editDesign(removeJointCovers, joint) }),
  };
}
