import { useState } from 'react';
import useProjectLimit from './useProjectLimit';

/** Holds whether NewProjectSheet is open. Opening it is subject to the project limit. */
export default function useNewProjectSheet() {
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = useProjectLimit(() => setIsOpen(true));
  return { isOpen, openSheet, closeSheet: () => setIsOpen(false) };
}
