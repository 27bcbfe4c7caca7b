import chunk from 'lodash/chunk';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import Columns from '../../../components/common/Columns';
import PriceField from '../../../components/PriceField';
import { getBandTypeName } from '../../../lib/materials/labels';
import { getBandPrice } from '../../../lib/pricing/materialPrices';
import { BAND_TYPES } from '../../../lib/records/decor';

/** Keeps prices that few workshops need behind a button, until one of them is set. */
export default function OptionalPrices({ label, hasPrices, children }) {
  const [isExpanded, setIsExpanded] = useState(hasPrices);
  if (isExpanded) return children;
  return (
    <Button
      variant="secondary"
      icon="chevron-down"
      label={label}
      onPress={() => setIsExpanded(true)}
    />
  );
}

/** The fields `${name}.${type}` of each band of surface. A blank one shows the price that it gets. */
export function BandPriceFields({ name, surface, priceList }) {
  const { t } = useTranslation();
  return chunk(BAND_TYPES, 2).map((types) => (
    <Columns key={types[0]}>
      {types.map((type) => (
        <PriceField
          key={type}
          name={`${name}.${type}`}
          label={t(`materials.bands.types.${type}`)}
          aria-label={getBandTypeName(t, surface, type)}
          fallbackCents={getBandPrice(priceList, surface, [type])}
        />
      ))}
    </Columns>
  ));
}
