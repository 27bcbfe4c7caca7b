import { useEffect, useState } from 'react';
import DeferredMount from '../components/common/DeferredMount';
import { CommitFieldsProvider } from '../contexts/CommitFieldsContext';
import { ScreenCoverProvider, useIsCovered } from '../contexts/ScreenCoverContext';

// The iOS back swipe would close a screen together with its open sheet and the text typed there.
function BackSwipeGuard({ navigation, options }) {
  const isCovered = useIsCovered();
  const [routeOptions] = useState({ gestureEnabled: options.gestureEnabled });

  useEffect(() => {
    if (!isCovered) return undefined;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions(routeOptions);
  }, [isCovered, navigation, routeOptions]);

  return null;
}

export default function StackScreenLayout({ navigation, options, children }) {
  return (
    <ScreenCoverProvider>
      <BackSwipeGuard navigation={navigation} options={options} />
      <CommitFieldsProvider>
        <DeferredMount>{children}</DeferredMount>
      </CommitFieldsProvider>
    </ScreenCoverProvider>
  );
}
