import { useTranslation } from 'react-i18next';
import AppText from '../../../components/common/AppText';
import { formatPartNumbers, formatPieceSize } from '../../../lib/cutList/labels';

export default function CutInstruction({ cut, cutNumber, cutCount }) {
  const { t } = useTranslation();
  const { direction, fenceMm, piece, finishedParts } = cut;
  return (
    <>
      <AppText variant="section">
        {t('cutting.cut.title', {
          cutNumber,
          cutCount,
          direction: t(`cutting.cut.directions.${direction}`),
        })}
      </AppText>
      <AppText variant="total">{t('cutting.cut.fence', { fenceMm })}</AppText>
      <AppText variant="secondary">
        {t('cutting.cut.result', {
          size: formatPieceSize(piece),
          count: finishedParts.length,
          numbers: formatPartNumbers(finishedParts),
        })}
      </AppText>
    </>
  );
}
