import { useMemo } from 'react';
import { useServices } from '../../../contexts/ServicesContext';

/** Returns the URI of a note's photo, or null if photoPath is null or its file is missing. */
export default function usePhotoUri(photoPath) {
  const { files } = useServices();
  return useMemo(
    () => (photoPath && files.hasFile(photoPath) ? files.getUri(photoPath) : null),
    [files, photoPath],
  );
}
