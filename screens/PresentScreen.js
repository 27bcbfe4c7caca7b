import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import CanvasButton from '../components/CanvasButton';
import ActionBar from '../components/common/ActionBar';
import Button from '../components/common/Button';
import QueryResult from '../components/common/QueryResult';
import Screen from '../components/common/Screen';
import { COLORS, SPACING } from '../constants/theme';
import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';
import PictureSheet from '../features/presentation/components/PictureSheet';
import SwatchPanel from '../features/presentation/components/SwatchPanel';
import PresentationView from '../features/scene/components/PresentationView';
import useQuery from '../hooks/useQuery';
import { resolveStyle } from '../lib/presentation/styles';
import { applyTrialSurfaces } from '../lib/presentation/trialDecors';
import { getDesign } from '../repositories/designs';
import { getPresentation, savePresentation } from '../repositories/presentations';

/** The design is returned as text, so that reading it again after a commit rebuilds no mesh. */
async function readPresentedRoom(connection, { projectId, roomId }) {
  const design = await getDesign(connection, projectId, roomId);
  if (!design?.modules.length) return null;
  return {
    designJson: JSON.stringify(design),
    roomStyle: resolveStyle(design, await getPresentation(connection, roomId)),
  };
}

/** The Make picture button and the PictureSheet that it opens on the result of getSubject. */
function PictureControls({ getSubject, isTrial }) {
  const { t } = useTranslation();
  const [subject, setSubject] = useState(null);
  return (
    <>
      <ActionBar>
        <Button
          icon="camera-outline"
          label={t('presentation.makePicture')}
          onPress={() => setSubject(getSubject())}
        />
      </ActionBar>
      {subject && (
        <PictureSheet subject={subject} isTrial={isTrial} onClose={() => setSubject(null)} />
      )}
    </>
  );
}

function PresentedRoom({ designJson, roomStyle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { database } = useServices();
  const { showError } = useToast();
  const viewRef = useRef(null);
  const [trialSurfaces, setTrialSurfaces] = useState({});
  const storedDesign = useMemo(() => JSON.parse(designJson), [designJson]);
  const design = useMemo(
    () => applyTrialSurfaces(storedDesign, trialSurfaces),
    [storedDesign, trialSurfaces],
  );

  function changeStyle(changes) {
    database.runTransaction(savePresentation, design.room.id, changes).catch(showError);
  }

  return (
    <View style={styles.screen}>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <View style={styles.screen}>
        <PresentationView
          ref={viewRef}
          design={design}
          roomStyle={roomStyle}
          onToggleProps={() => changeStyle({ hasProps: !roomStyle.hasProps })}
        />
        <CanvasButton
          icon="chevron-back"
          label={t('common.back')}
          style={styles.backButton}
          onPress={() => navigation.goBack()}
        />
      </View>
      <SwatchPanel
        modules={design.modules}
        trialSurfaces={trialSurfaces}
        roomStyle={roomStyle}
        onTrialChange={(changes) => setTrialSurfaces({ ...trialSurfaces, ...changes })}
        onStyleChange={changeStyle}
      />
      <PictureControls
        getSubject={() => ({ design, style: roomStyle, view: viewRef.current.getView() })}
        isTrial={design !== storedDesign}
      />
    </View>
  );
}

/** One room, full screen, for the client. route.params is { projectId, roomId }. */
export default function PresentScreen({ route }) {
  const { t } = useTranslation();
  const result = useQuery(readPresentedRoom, route.params);
  if (result.data) return <PresentedRoom {...result.data} />;
  return (
    <Screen title={t('presentation.open')}>
      <QueryResult result={result} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.screen },
  statusBar: { backgroundColor: COLORS.navigation },
  backButton: { position: 'absolute', top: SPACING.sm, left: SPACING.sm },
});
