import { useTranslation } from 'react-i18next';
import Svg, { Rect } from 'react-native-svg';
import AppText from '../components/common/AppText';
import QueryResult from '../components/common/QueryResult';
import ScrollBody from '../components/common/ScrollBody';
import Section from '../components/common/Section';
import ProjectFrame from '../components/ProjectFrame';
import { COLORS } from '../constants/theme';
import useCutPlan from '../hooks/useCutPlan';
import { getMaterialName, getPartName } from '../lib/furniture/labels';

export default function CutListScreen({ route }) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const result = useCutPlan(projectId);

  function renderMaterial(material) {
    const { lengthMm, widthMm } = material.job.sheet;
    return (
      <Section key={material.key} title={getMaterialName(t, material)}>
        {material.rows.map(({ number, part, qty }) => (
          <AppText
            key={number}
          >{`${getPartName(t, part)} ${part.widthMm} × ${part.heightMm} × ${part.thicknessMm} ×${qty}`}</AppText>
        ))}
        {material.sheets.map(({ placements }, sheetIndex) => (
          <Svg key={sheetIndex} height={200} viewBox={`0 0 ${lengthMm} ${widthMm}`}>
            <Rect width={lengthMm} height={widthMm} fill={COLORS.border} />
            {placements.map((placement, index) => (
              <Rect
                key={index}
                x={placement.xMm}
                y={placement.yMm}
                width={placement.lengthMm}
                height={placement.widthMm}
                fill={COLORS.selectionSurface}
                stroke={COLORS.sectionText}
                strokeWidth={6}
              />
            ))}
          </Svg>
        ))}
      </Section>
    );
  }

  return (
    <ProjectFrame projectId={projectId} title={t('cutting.title')}>
      <QueryResult result={result}>
        {({ cutPlan }) => <ScrollBody>{cutPlan.materials.map(renderMaterial)}</ScrollBody>}
      </QueryResult>
    </ProjectFrame>
  );
}
