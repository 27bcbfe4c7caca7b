import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import ChoiceField from '../components/common/ChoiceField';
import FormField from '../components/common/FormField';
import FormScreen from '../components/common/FormScreen';
import DamagedSettingBanner from '../components/DamagedSettingBanner';
import { MAX_NAME_LENGTH } from '../constants/limits';
import { useServices } from '../contexts/ServicesContext';
import { useSettings } from '../contexts/SettingsContext';
import { convertToPixText, parsePixKey, PIX_KEY_TYPES } from '../lib/payments/pix';
import { updateSettings } from '../repositories/settings';

const INPUT_MODES_BY_KEY_TYPE = { cpf: 'numeric', phone: 'tel', email: 'email' };

/** Parses the form to a Pix account, or to null if its key is blank. */
function createAccountSchema(t) {
  const textSchema = z.string().trim();
  return z
    .object({
      keyType: z.enum(PIX_KEY_TYPES),
      pixKey: textSchema,
      payeeName: textSchema,
      city: textSchema,
    })
    .transform((account, context) => {
      if (account.pixKey === '') return null;
      const addIssue = (field, message) =>
        context.addIssue({ code: 'custom', path: [field], message });
      const pixKey = parsePixKey(account.keyType, account.pixKey);
      if (!pixKey) addIssue('pixKey', t(`payments.pix.invalidKeys.${account.keyType}`));
      for (const field of ['payeeName', 'city']) {
        if (!convertToPixText(account[field])) addIssue(field, t('payments.pix.needsText'));
      }
      return { ...account, pixKey };
    })
    .transform((pixAccount) => ({ pixAccount }));
}

export default function PixAccountScreen() {
  const { t } = useTranslation();
  const { database } = useServices();
  const { pixAccount, workshopName } = useSettings();
  // The key's rule depends on its type, so one schema covers the whole form.
  const form = useForm({
    resolver: zodResolver(createAccountSchema(t)),
    defaultValues: pixAccount ?? {
      keyType: PIX_KEY_TYPES[0],
      pixKey: '',
      payeeName: workshopName,
      city: '',
    },
  });
  const keyType = useWatch({ control: form.control, name: 'keyType' });

  return (
    <FormScreen
      title={t('payments.pix.key')}
      form={form}
      onSubmit={(changes) => database.runTransaction(updateSettings, changes)}
    >
      <DamagedSettingBanner field="pixAccount" />
      <ChoiceField
        name="keyType"
        label={t('payments.pix.keyType')}
        options={PIX_KEY_TYPES.map((value) => ({
          value,
          label: t(`payments.pix.keyTypes.${value}`),
        }))}
      />
      <FormField
        name="pixKey"
        label={t('payments.pix.keyValue')}
        hint={t('payments.pix.keyHint')}
        inputMode={INPUT_MODES_BY_KEY_TYPE[keyType] ?? 'text'}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
      />
      <FormField
        name="payeeName"
        label={t('payments.pix.payeeName')}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
      />
      <FormField
        name="city"
        label={t('clients.fields.city')}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
      />
    </FormScreen>
  );
}
