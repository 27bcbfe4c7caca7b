import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import AppText from '../components/common/AppText';
import Card from '../components/common/Card';
import ChoiceField from '../components/common/ChoiceField';
import ChoiceGroup from '../components/common/ChoiceGroup';
import Columns from '../components/common/Columns';
import FormField from '../components/common/FormField';
import FormScreen from '../components/common/FormScreen';
import IconButton from '../components/common/IconButton';
import ConfirmDeleteSheet from '../components/ConfirmDeleteSheet';
import DecorPicker from '../components/DecorPicker';
import { BOARD_FINISHES } from '../constants/materials';
import { useServices } from '../contexts/ServicesContext';
import { useSettings } from '../contexts/SettingsContext';
import { removeOffcut, submitOffcut } from '../features/cutting/services/offcutStock';
import useSchemaForm from '../hooks/useSchemaForm';
import { formatPieceSize } from '../lib/cutList/labels';
import { getMaterialName } from '../lib/furniture/labels';
import { MAX_THICKNESS_MM } from '../lib/furniture/schemas';
import { offcutSchema } from '../lib/records/offcut';
import { createLengthSchema } from '../utils/fieldSchemas';

function MaterialFields() {
  const { t } = useTranslation();
  const { field: finishField } = useController({ name: 'finish' });
  const { field: decorField } = useController({ name: 'decor' });

  function changeFinish(finish) {
    finishField.onChange(finish);
    if (finish !== finishField.value) decorField.onChange(null);
  }

  return (
    <>
      <ChoiceGroup
        label={t('cutting.columns.finish')}
        options={BOARD_FINISHES.map((value) => ({ value, label: t(`common.finishes.${value}`) }))}
        value={finishField.value}
        onChange={changeFinish}
      />
      <DecorPicker
        key={finishField.value}
        label={t('cutting.offcuts.decor')}
        finish={finishField.value}
        value={decorField.value}
        onChange={decorField.onChange}
      />
    </>
  );
}

/** route.params.offcut is an entry of readOffcutStock, or null for a new offcut. */
export default function OffcutFormScreen({ route }) {
  const { t } = useTranslation();
  const services = useServices();
  const { constructionDefaults } = useSettings();
  const { offcut } = route.params;
  const [isDeleting, setIsDeleting] = useState(false);
  const form = useSchemaForm(
    {
      lengthMm: createLengthSchema(t),
      widthMm: createLengthSchema(t),
      thicknessMm: createLengthSchema(t, { maxMm: MAX_THICKNESS_MM }),
      finish: offcutSchema.shape.finish,
      decor: offcutSchema.shape.decor,
      projectId: z.string().nullable(),
    },
    {
      lengthMm: String(offcut?.lengthMm ?? ''),
      widthMm: String(offcut?.widthMm ?? ''),
      thicknessMm: String(offcut?.thicknessMm ?? constructionDefaults.carcassThicknessMm),
      finish: offcut?.finish ?? 'white',
      decor: offcut?.decor ?? null,
      projectId: offcut?.projectId ?? null,
    },
  );

  return (
    <FormScreen
      title={t(offcut ? 'cutting.sheet.offcut' : 'cutting.offcuts.new')}
      form={form}
      actions={
        offcut && (
          <IconButton
            icon="trash-outline"
            label={t('cutting.offcuts.delete')}
            onPress={() => setIsDeleting(true)}
          />
        )
      }
      bottomSheet={
        isDeleting && (
          <ConfirmDeleteSheet
            title={t('cutting.offcuts.delete')}
            message={t('common.deleteMessage', {
              name: `${getMaterialName(t, offcut)} · ${formatPieceSize(offcut)}`,
            })}
            onDelete={async () => {
              // Unsaved edits would otherwise hold the screen open.
              form.reset();
              await removeOffcut(services, offcut.id);
            }}
            onClose={() => setIsDeleting(false)}
          />
        )
      }
      onSubmit={(values) => submitOffcut(services, offcut, values)}
    >
      <Card>
        <Columns>
          <FormField
            isNumeric
            name="lengthMm"
            label={t('cutting.offcuts.length')}
            unit="mm"
            autoFocus={!offcut}
          />
          <FormField isNumeric name="widthMm" label={t('common.sizes.widthMm')} unit="mm" />
        </Columns>
        <AppText variant="caption">{t('cutting.offcuts.lengthHint')}</AppText>
        <FormField isNumeric name="thicknessMm" label={t('common.sizes.thicknessMm')} unit="mm" />
        {offcut?.projectId && (
          <ChoiceField
            name="projectId"
            options={[
              {
                value: offcut.projectId,
                label: t('cutting.offcuts.reservedFor', { projectName: offcut.projectName }),
              },
              { value: null, label: t('cutting.offcuts.free') },
            ]}
          />
        )}
      </Card>
      <Card>
        <MaterialFields />
      </Card>
    </FormScreen>
  );
}
