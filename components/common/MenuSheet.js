import { COLORS } from '../../constants/theme';
import BottomSheet from './BottomSheet';
import Icon from './Icon';
import ListRow from './ListRow';
import ScrollBody from './ScrollBody';

/**
 * items is [{ label, onPress, subtitle?, icon?, color?, isSelected? }]. A press calls onClose and
 * then the item's onPress, which may open another bottom sheet.
 */
export default function MenuSheet({ title, items, onClose }) {
  function selectItem(item) {
    onClose();
    item.onPress();
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <ScrollBody isList>
        {items.map((item, index) => (
          <ListRow
            key={`${index} ${item.label}`}
            title={item.label}
            titleColor={item.color}
            subtitle={item.subtitle}
            aria-selected={item.isSelected}
            leading={item.icon && <Icon name={item.icon} color={item.color} />}
            trailing={item.isSelected ? <Icon name="checkmark" color={COLORS.selection} /> : null}
            onPress={() => selectItem(item)}
          />
        ))}
      </ScrollBody>
    </BottomSheet>
  );
}
