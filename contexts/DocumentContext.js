import { useFocusEffect, useNavigation } from '@react-navigation/native';
import {
  createContext,
  startTransition,
  use,
  useCallback,
  useDeferredValue,
  useEffect,
  useRef,
  useState,
} from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from './ServicesContext';
import { useToast } from './ToastContext';

/** Provides a result of createDocumentStore to the components of its editor. */
export const DocumentContext = createContext(null);

export function useDocumentStore() {
  return use(DocumentContext);
}

export function useDocumentState(selectState) {
  return useStore(useDocumentStore(), selectState);
}

/**
 * useDocumentState for a drawing. The result, a shallowly compared object, is the prop of a memoised
 * component, which then follows the document in a background render of short tasks. A control that
 * edits must not lag like this, or the second tap of a double tap would repeat its edit.
 */
export function useDeferredSnapshot(selectSnapshot) {
  return useDeferredValue(useDocumentState(useShallow(selectSnapshot)));
}

/**
 * Returns showStepMessage(text), which reports the step just committed and offers to undo it. The
 * message closes with the next step or the screen, when Undo would no longer revert that step.
 */
export function useStepMessage() {
  const navigation = useNavigation();
  const store = useDocumentStore();
  const { showUndoMessage } = useToast();

  return function showStepMessage(text) {
    const { content, undoStep } = store.getState();
    const cleanups = [
      showUndoMessage(text, undoStep),
      store.subscribe((state) => state.content !== content && closeMessage()),
      navigation.addListener('blur', closeMessage),
      navigation.addListener('beforeRemove', closeMessage),
    ];
    function closeMessage() {
      cleanups.forEach((runCleanup) => runCleanup());
    }
  };
}

/**
 * Returns a document's store as the data of a useQuery result. readDocument(connection, parameters)
 * returns { content, isStored }, or null if the document is gone; createStore(services, thatResult)
 * runs once. Both are module-level functions, and parameters is a JSON value. For another document,
 * change the caller's key.
 *
 * The editor is the only writer while it has the focus, so it reads on gaining the focus, and not
 * after a commit.
 */
export function useOpenDocument({ readDocument, createStore }, parameters) {
  const services = useServices();
  const { showError } = useToast();
  const storeRef = useRef(null);
  const [result, setResult] = useState({});
  const parametersJson = JSON.stringify(parameters);

  const reloadData = useCallback(() => {
    function updateStore(opened) {
      storeRef.current ??= createStore(services, opened);
      if (opened.isStored) storeRef.current.getState().adoptStoredContent(opened.content);
      return storeRef.current;
    }
    services.database.runQuery(readDocument, JSON.parse(parametersJson)).then(
      (opened) => {
        const data = opened && updateStore(opened);
        startTransition(() => setResult({ data }));
      },
      (error) => setResult({ error }),
    );
  }, [services, readDocument, createStore, parametersJson]);
  useFocusEffect(reloadData);

  // Text that is still being typed is written after the screen has closed, where no banner can show.
  useEffect(
    () => () => {
      storeRef.current?.subscribe(({ saveError }) => saveError && showError(saveError));
    },
    [showError],
  );

  return { ...result, reloadData };
}
