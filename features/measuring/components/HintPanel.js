import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ActionBar from '../../../components/common/ActionBar';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import NotePanel from './NotePanel';

/** Replaces DimensionPanel while no dimension is active. onAdd and onNext may be null. */
export default function HintPanel({ tool, onAdd, onNext }) {
  const { t } = useTranslation();
  return (
    <>
      <NotePanel>
        <AppText variant="secondary" style={styles.hint}>
          {t(`measuring.hints.${tool}`)}
        </AppText>
      </NotePanel>
      <ActionBar>
        <Button
          variant={onNext ? 'secondary' : 'primary'}
          label={t('measuring.addDimension')}
          disabled={!onAdd}
          onPress={onAdd}
        />
        {onNext && <Button label={t('measuring.next')} onPress={onNext} />}
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({ hint: { flex: 1, alignSelf: 'center', textAlign: 'center' } });
