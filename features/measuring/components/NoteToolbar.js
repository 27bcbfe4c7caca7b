import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Toolbar from '../../../components/common/Toolbar';
import { COLORS } from '../../../constants/theme';

export default function NoteToolbar({ tool, canSketch, onSelectTool, onOpenPhoto }) {
  const { t } = useTranslation();
  const buildTool = (name, icon) => ({
    icon,
    label: t(`measuring.tools.${name}`),
    isSelected: name === tool,
    onPress: () => onSelectTool(name),
  });
  const tools = [
    buildTool('dimension', 'resize-outline'),
    { ...buildTool('sketch', 'pencil-outline'), disabled: !canSketch },
    { ...buildTool('erase', 'backspace-outline'), disabled: !canSketch },
    { icon: 'camera-outline', label: t('measuring.tools.photo'), onPress: onOpenPhoto },
    buildTool('list', 'list-outline'),
  ];
  return <Toolbar tools={tools} style={styles.toolbar} />;
}

const styles = StyleSheet.create({ toolbar: { borderTopWidth: 1, borderColor: COLORS.border } });
