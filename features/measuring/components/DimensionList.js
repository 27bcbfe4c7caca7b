import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import EmptyState from '../../../components/common/EmptyState';
import Icon from '../../../components/common/Icon';
import ListRow from '../../../components/common/ListRow';
import { COLORS } from '../../../constants/theme';
import { getDimensionName, isFilled } from '../../../lib/measuring/notes';

function DimensionRow({ dimension, isActive, onPress }) {
  const { t } = useTranslation();
  const valueProps = isFilled(dimension)
    ? { status: `${dimension.valueMm} mm`, detail: t(`measuring.sources.${dimension.source}`) }
    : { status: t('measuring.empty'), statusColor: COLORS.statusAmber };
  return (
    <ListRow
      title={getDimensionName(t, dimension)}
      aria-selected={isActive}
      leading={
        isActive ? (
          <Icon name="radio-button-on" color={COLORS.selection} />
        ) : (
          <Icon name="radio-button-off" />
        )
      }
      trailing={null}
      onPress={onPress}
      {...valueProps}
    />
  );
}

export default function DimensionList({ dimensions, activeDimension, onSelect }) {
  const { t } = useTranslation();
  if (dimensions.length === 0) {
    return (
      <EmptyState
        icon="resize-outline"
        title={t('measuring.noDimensionsTitle')}
        message={t('measuring.noDimensionsMessage')}
      />
    );
  }
  return (
    <FlatList
      data={dimensions}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item }) => (
        <DimensionRow
          dimension={item}
          isActive={item === activeDimension}
          onPress={() => onSelect(item)}
        />
      )}
    />
  );
}
