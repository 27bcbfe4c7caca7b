import groupBy from 'lodash/groupBy';
import { useTranslation } from 'react-i18next';
import ScrollBody from '../../../components/common/ScrollBody';
import { useDocumentState, useDocumentStore } from '../../../contexts/DocumentContext';
import useAction from '../../../hooks/useAction';
import { buildModuleDrawing } from '../../../lib/drawing/frontView';
import { expandRect } from '../../../lib/drawing/shapes';
import { addObstacle } from '../../../lib/placement/addObstacle';
import { createObstacle, OBSTACLE_TYPES } from '../../../lib/rooms/obstacleTypes';
import useDesignEdits from '../hooks/useDesignEdits';
import PaletteFrame, { PaletteGroup, PaletteTile } from './PaletteFrame';

const TYPES_BY_GROUP = groupBy(Object.keys(OBSTACLE_TYPES), (type) => OBSTACLE_TYPES[type].group);
// Keeps a point smaller than its tile.
const DRAWING_MARGIN_MM = 30;

function buildTileDrawing(type) {
  const { bounds, shapes } = buildModuleDrawing(createObstacle(type));
  return { bounds: expandRect(bounds, DRAWING_MARGIN_MM), shapes };
}

/** Adds an obstacle to the current wall with one tap. */
export default function ObstacleSheet() {
  const { t } = useTranslation();
  const wall = useDocumentState((state) => state.wall);
  const { closeBottomSheet } = useDocumentStore().getState();
  const { addItem } = useDesignEdits();

  const [addType] = useAction((type) => {
    if (addItem((design, id) => addObstacle(design, type, { id, wall }))) closeBottomSheet();
  });

  return (
    <PaletteFrame>
      <ScrollBody>
        {Object.entries(TYPES_BY_GROUP).map(([group, types]) => (
          <PaletteGroup key={group} title={t(`rooms.obstacleGroups.${group}`)}>
            {types.map((type) => (
              <PaletteTile
                key={type}
                name={t(`rooms.obstacles.${type}`)}
                drawing={buildTileDrawing(type)}
                onPress={() => addType(type)}
              />
            ))}
          </PaletteGroup>
        ))}
      </ScrollBody>
    </PaletteFrame>
  );
}
