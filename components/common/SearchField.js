import { useTranslation } from 'react-i18next';
import { COLORS } from '../../constants/theme';
import Icon from './Icon';
import IconButton from './IconButton';
import TextField from './TextField';

export default function SearchField({ label, value, onChangeText, style }) {
  const { t } = useTranslation();
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      value={value}
      maxLength={100}
      autoCorrect={false}
      returnKeyType="search"
      style={style}
      leading={<Icon name="search-outline" size={18} />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-outline"
            label={t('common.clearSearch')}
            color={COLORS.secondaryText}
            onPress={() => onChangeText('')}
          />
        )
      }
      onChangeText={onChangeText}
    />
  );
}
