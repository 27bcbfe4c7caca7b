import { useTranslation } from 'react-i18next';
import ChoiceGroup from '../../../components/common/ChoiceGroup';
import { BAY_FRONTS } from '../../../lib/furniture/schemas';
import BayListField from './BayListField';

export default function BayFrontsField({ name, module }) {
  const { t } = useTranslation();
  const options = BAY_FRONTS.map((value) => ({
    value,
    label: t(`furniture.choices.bayFront.${value}`),
  }));
  const renderBay = (front, changeBay) => (
    <ChoiceGroup
      label={t('furniture.options.bayFront')}
      options={options}
      value={front}
      onChange={changeBay}
    />
  );
  return (
    <BayListField name={name} bays={module.constructionOptions.bayFronts} renderBay={renderBay} />
  );
}
