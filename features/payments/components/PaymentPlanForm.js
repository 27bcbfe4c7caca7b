import times from 'lodash/times';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Platform } from 'react-native';
import { z } from 'zod';
import BottomSheet from '../../../components/common/BottomSheet';
import ChoiceField from '../../../components/common/ChoiceField';
import FormField from '../../../components/common/FormField';
import FormScreen from '../../../components/common/FormScreen';
import ListRow from '../../../components/common/ListRow';
import ScrollBody from '../../../components/common/ScrollBody';
import SelectField from '../../../components/common/SelectField';
import { DayPickerSheet } from '../../../components/DateTimeSheet';
import PercentOrAmountField, { usePercentOrAmount } from '../../../components/PercentOrAmountField';
import useI18n from '../../../hooks/useI18n';
import useSchemaForm from '../../../hooks/useSchemaForm';
import useToday from '../../../hooks/useToday';
import { getDueName, getInstalmentName, resolvePlan } from '../../../lib/payments/instalments';
import { DUE_EVENTS } from '../../../lib/records/payment';
import { createIntegerSchema } from '../../../utils/fieldSchemas';
import { UserError } from '../../../utils/UserError';

const MAX_INSTALMENT_COUNT = 24;
const USUAL_PLAN = { depositPct: 50, depositCents: 0, dues: ['approval', 'delivery'] };

/** Returns the plan of the form's parsed values. Each added instalment follows a month later. */
function buildPlan({ deposit, instalmentCount, dues }) {
  return {
    depositPct: deposit.percent,
    depositCents: deposit.amountCents,
    dues: times(instalmentCount + 1, (index) => dues[index] ?? 'nextMonth'),
  };
}

function requireAscendingDays(plan) {
  const days = resolvePlan(plan, 0)
    .map(({ anchor }) => anchor)
    .filter((anchor) => !DUE_EVENTS.includes(anchor));
  if (days.some((day, index) => day < days[index - 1]))
    throw new UserError('payments.errors.dayOrder');
}

/** Chooses dues[index] from a menu and then, for a date, from the date picker. */
function DueSheet({ plan, index, allowsDates, onChange, onClose }) {
  const { t } = useI18n();
  const today = useToday();
  const [isPickingDay, setIsPickingDay] = useState(false);
  const { anchor } = resolvePlan(plan, 0)[index];
  const day = DUE_EVENTS.includes(anchor) ? today : anchor;

  function openDatePicker() {
    // The iOS picker reports only changes, so the day that it opens on counts as chosen.
    if (Platform.OS === 'ios') onChange(day);
    setIsPickingDay(true);
  }

  function selectDue(due) {
    onChange(due);
    onClose();
  }

  if (isPickingDay) {
    return <DayPickerSheet day={day} onChange={onChange} onClose={onClose} />;
  }
  return (
    <BottomSheet title={getInstalmentName(t, plan, index)} onClose={onClose}>
      <ScrollBody isList>
        {(index === 0 ? DUE_EVENTS : [...DUE_EVENTS, 'nextMonth']).map((due) => (
          <ListRow
            key={due}
            title={t(`payments.dues.${due}`)}
            trailing={null}
            onPress={() => selectDue(due)}
          />
        ))}
        {allowsDates && <ListRow title={t('payments.plan.chooseDay')} onPress={openDatePicker} />}
      </ScrollBody>
    </BottomSheet>
  );
}

/**
 * Edits storedPlan, which may be null. A quote passes its totalCents and currency. The default plan
 * has neither, and so takes no amounts or dates. onSave receives the new plan, or null.
 */
export default function PaymentPlanForm({
  subtitle,
  storedPlan,
  totalCents,
  currency,
  onSave,
  children,
}) {
  const i18n = useI18n(currency);
  const { t, formatMoney } = i18n;
  const [editedIndex, setEditedIndex] = useState(null);
  const { shareSchema, formatShare } = usePercentOrAmount(totalCents);
  const countSchema = createIntegerSchema(t, { min: 1, max: MAX_INSTALMENT_COUNT });
  const { depositPct, depositCents, dues } = storedPlan ?? USUAL_PLAN;
  const form = useSchemaForm(
    {
      hasPlan: z.boolean(),
      deposit: shareSchema,
      instalmentCount: countSchema,
      dues: z.array(z.string()),
    },
    {
      hasPlan: true,
      deposit: formatShare({ percent: depositPct, amountCents: depositCents }),
      instalmentCount: String(dues.length - 1),
      dues,
    },
  );
  const values = useWatch({ control: form.control });
  const deposit = shareSchema.safeParse(values.deposit).data;
  const instalmentCount = countSchema.safeParse(values.instalmentCount).data;
  const plan =
    deposit && instalmentCount && buildPlan({ deposit, instalmentCount, dues: values.dues });
  const [firstInstalment, ...laterInstalments] = plan ? resolvePlan(plan, totalCents ?? 0) : [];

  function renderDueField(instalment) {
    const { sortIndex, amountCents } = instalment;
    const name = getInstalmentName(t, plan, sortIndex);
    if (totalCents > 0 && amountCents === 0) return null;
    return (
      <SelectField
        key={sortIndex}
        label={
          currency ? `${name} · ${formatMoney(amountCents)}` : t('payments.plan.dueOf', { name })
        }
        text={getDueName(i18n, instalment)}
        onPress={() => setEditedIndex(sortIndex)}
      />
    );
  }

  function setDue(newDue) {
    const newDues = plan.dues.map((due, index) => (index === editedIndex ? newDue : due));
    form.setValue('dues', newDues, { shouldDirty: true });
  }

  const duePicker = editedIndex !== null && (
    <DueSheet
      plan={plan}
      index={editedIndex}
      allowsDates={Boolean(currency)}
      onChange={setDue}
      onClose={() => setEditedIndex(null)}
    />
  );

  function savePlan({ hasPlan }) {
    if (hasPlan) requireAscendingDays(plan);
    return onSave(hasPlan ? plan : null);
  }

  return (
    <FormScreen
      title={t('payments.plan.title')}
      subtitle={subtitle}
      form={form}
      bottomSheet={duePicker}
      onSubmit={savePlan}
    >
      {children}
      <ChoiceField
        name="hasPlan"
        options={[
          { value: true, label: t('payments.plan.withPlan') },
          { value: false, label: t('payments.plan.none') },
        ]}
        hint={!values.hasPlan && t('payments.plan.noneHint')}
      />
      {(values.hasPlan || !plan) && (
        <>
          <PercentOrAmountField
            name="deposit"
            label={t('payments.plan.deposit')}
            currency={currency}
          />
          {firstInstalment && renderDueField(firstInstalment)}
          <FormField
            isNumeric
            name="instalmentCount"
            label={t('payments.plan.instalmentCount')}
            inputMode="numeric"
          />
          {laterInstalments.map(renderDueField)}
        </>
      )}
    </FormScreen>
  );
}
