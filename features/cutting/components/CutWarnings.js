import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import { SPACING } from '../../../constants/theme';

const COLLAPSED_WARNING_COUNT = 2;

export default function CutWarnings({ warnings, style }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (warnings.length === 0) return null;

  const visibleWarnings = isExpanded ? warnings : warnings.slice(0, COLLAPSED_WARNING_COUNT);
  return (
    <View style={[styles.warnings, style]}>
      {visibleWarnings.map((warning) => (
        <Banner key={warning} message={warning} />
      ))}
      {visibleWarnings.length < warnings.length && (
        <Button
          variant="secondary"
          label={t('cutting.warnings.showAll', { warningCount: warnings.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ warnings: { gap: SPACING.sm } });
