// account is the result of getProjectAccount.
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import ActionBar from '../../../components/common/ActionBar';
import AppText from '../../../components/common/AppText';
import Banner from '../../../components/common/Banner';
import BottomSheet from '../../../components/common/BottomSheet';
import Button from '../../../components/common/Button';
import ChoiceField from '../../../components/common/ChoiceField';
import ConfirmSheet from '../../../components/common/ConfirmSheet';
import FormField from '../../../components/common/FormField';
import FormSheet from '../../../components/common/FormSheet';
import ScrollBody from '../../../components/common/ScrollBody';
import SelectField from '../../../components/common/SelectField';
import TextField from '../../../components/common/TextField';
import { DayPickerSheet } from '../../../components/DateTimeSheet';
import PixCode from '../../../components/PixCode';
import { CurrencySymbol } from '../../../components/PriceField';
import { useServices } from '../../../contexts/ServicesContext';
import { useSettings } from '../../../contexts/SettingsContext';
import { useToast } from '../../../contexts/ToastContext';
import useAction from '../../../hooks/useAction';
import useI18n from '../../../hooks/useI18n';
import useSchemaForm from '../../../hooks/useSchemaForm';
import useToday from '../../../hooks/useToday';
import { parseDay } from '../../../lib/agenda/days';
import { buildQuotePixPayload, PIX_CURRENCY } from '../../../lib/payments/pix';
import { PAYMENT_METHODS } from '../../../lib/records/payment';
import { insertPayment } from '../../../repositories/payments';
import { createMoneySchema } from '../../../utils/fieldSchemas';
import { removePayment } from '../services/paymentActions';

function createPaymentAmountSchema({ t, decimalSeparator }) {
  return createMoneySchema(t, { decimalSeparator }).refine(
    (amountCents) => amountCents > 0,
    t('payments.errors.zeroAmount'),
  );
}

export function NewPaymentSheet({ projectId, account, amountCents, onClose }) {
  const { createId, database } = useServices();
  const { currency, balanceCents } = account;
  const i18n = useI18n(currency);
  const { t, formatAmount, formatDate, formatMoney } = i18n;
  const today = useToday();
  // One id for the life of the bottom sheet, so that a second tap on Save records nothing more.
  const [id] = useState(() => createId());
  const [isPickingDay, setIsPickingDay] = useState(false);
  const amountSchema = createPaymentAmountSchema(i18n);
  const form = useSchemaForm(
    {
      amountCents: amountSchema,
      paidOn: z.string().refine((day) => day <= today),
      method: z.enum(PAYMENT_METHODS),
    },
    {
      amountCents: amountCents > 0 ? formatAmount(amountCents) : '',
      paidOn: today,
      method: currency === PIX_CURRENCY ? 'pix' : 'transfer',
    },
  );
  const values = useWatch({ control: form.control });
  const typedCents = amountSchema.safeParse(values.amountCents).data;
  const isOverpayment = balanceCents !== null && typedCents > balanceCents;

  async function saveAndClose(payment) {
    await database.runTransaction(insertPayment, { id, projectId, currency, ...payment });
    onClose();
  }

  if (isPickingDay) {
    return (
      <DayPickerSheet
        day={values.paidOn}
        onChange={(day) => form.setValue('paidOn', day, { shouldDirty: true })}
        onClose={() => setIsPickingDay(false)}
      />
    );
  }
  return (
    <FormSheet
      title={t('payments.new')}
      form={form}
      submitLabel={isOverpayment ? t('payments.saveAnyway') : undefined}
      onSubmit={saveAndClose}
      onClose={onClose}
    >
      <FormField
        isNumeric
        name="amountCents"
        label={t('payments.amount')}
        leading={<CurrencySymbol currency={currency} />}
      />
      {isOverpayment && (
        <Banner
          message={t('payments.overpayment', { amount: formatMoney(typedCents - balanceCents) })}
        />
      )}
      <SelectField
        label={t('payments.paidOn')}
        text={formatDate(parseDay(values.paidOn))}
        error={values.paidOn > today && t('payments.errors.futureDay')}
        onPress={() => setIsPickingDay(true)}
      />
      <ChoiceField
        name="method"
        label={t('payments.method')}
        options={PAYMENT_METHODS.map((value) => ({ value, label: t(`payments.methods.${value}`) }))}
      />
    </FormSheet>
  );
}

/** The code follows each keystroke, so it never shows another amount than the field. */
export function PixSheet({ account, amountCents: dueCents, onRecord, onClose }) {
  const { clipboard } = useServices();
  const { pixAccount } = useSettings();
  const { showMessage } = useToast();
  const i18n = useI18n(account.currency);
  const { t } = i18n;
  const [text, setText] = useState(i18n.formatAmount(dueCents));
  const { data: amountCents, error } = createPaymentAmountSchema(i18n).safeParse(text);
  const payload = error ? null : buildQuotePixPayload(pixAccount, account.quote, amountCents);
  const [copyPayload] = useAction(async () => {
    await clipboard.copyText(payload);
    showMessage(t('payments.pix.copied'));
  });

  return (
    <BottomSheet isTall title={t('payments.pix.code')} onClose={onClose}>
      <ScrollBody>
        <TextField
          isNumeric
          label={t('payments.amount')}
          value={text}
          error={error?.issues[0].message}
          leading={<CurrencySymbol currency={account.currency} />}
          onChangeText={setText}
        />
        {payload && <PixCode payload={payload} payee={t('payments.pix.payee', pixAccount)} />}
        <AppText variant="secondary">{t('payments.pix.checkBank')}</AppText>
      </ScrollBody>
      <ActionBar>
        <Button
          variant="secondary"
          label={t('payments.pix.copy')}
          disabled={!payload}
          onPress={copyPayload}
        />
        <Button
          label={t('payments.pix.record')}
          disabled={!payload}
          onPress={() => onRecord(amountCents)}
        />
      </ActionBar>
    </BottomSheet>
  );
}

export function DeletePaymentSheet({ payment, onClose }) {
  const services = useServices();
  const { t, formatMoney } = useI18n(payment.currency);

  async function deleteAndClose() {
    await removePayment(services, payment.id);
    onClose();
  }

  return (
    <ConfirmSheet
      title={t('payments.delete')}
      message={t('payments.deleteMessage', {
        amount: formatMoney(payment.amountCents),
        number: payment.receiptNumber,
      })}
      confirmLabel={t('common.delete')}
      onConfirm={deleteAndClose}
      onClose={onClose}
    />
  );
}
