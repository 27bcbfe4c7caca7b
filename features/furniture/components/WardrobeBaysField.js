import { useTranslation } from 'react-i18next';
import { listWardrobeBays } from '../../../lib/furniture/kinds/wardrobe';
import { BAY_ITEM_RANGES } from '../../../lib/furniture/schemas';
import BayListField from './BayListField';
import Stepper from './Stepper';

export default function WardrobeBaysField({ name, module }) {
  const { t } = useTranslation();
  const renderBay = (bay, changeBay) =>
    Object.entries(BAY_ITEM_RANGES).map(([itemName, range]) => (
      <Stepper
        key={itemName}
        label={t(`furniture.options.${itemName}`)}
        value={bay[itemName]}
        onChange={(count) => changeBay({ ...bay, [itemName]: count })}
        {...range}
      />
    ));
  return <BayListField name={name} bays={listWardrobeBays(module)} renderBay={renderBay} />;
}
