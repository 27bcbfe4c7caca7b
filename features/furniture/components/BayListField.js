import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/common/Card';
import ChoiceGroup from '../../../components/common/ChoiceGroup';
import { SPACING } from '../../../constants/theme';
import { MAX_BAY_COUNT } from '../../../lib/furniture/schemas';
import Stepper from './Stepper';

/**
 * The number of bays, and the controls of one bay at a time, from renderBay(bay, changeBay). An
 * added bay copies the last one.
 */
export default function BayListField({ name, bays, renderBay }) {
  const { t } = useTranslation();
  const { onChange } = useController({ name }).field;
  const [chosenIndex, setChosenIndex] = useState(0);
  const bayIndex = Math.min(chosenIndex, bays.length - 1);
  const changeBay = (changedBay) =>
    onChange(bays.map((bay, index) => (index === bayIndex ? changedBay : bay)));

  return (
    <View style={styles.field}>
      <Stepper
        label={t('furniture.options.bays')}
        value={bays.length}
        min={1}
        max={MAX_BAY_COUNT}
        onChange={(count) => onChange([...bays, bays.at(-1)].slice(0, count))}
      />
      <Card>
        <ChoiceGroup
          label={t('furniture.options.bayIndex')}
          options={bays.map((_, index) => ({
            value: index,
            label: t('furniture.bayName', { number: index + 1 }),
          }))}
          value={bayIndex}
          onChange={setChosenIndex}
        />
        {renderBay(bays[bayIndex], changeBay)}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm } });
