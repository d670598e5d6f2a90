import { anglesModel, anglesSchema } from './angles';
import { arrangementModel, arrangementSchema } from './arrangement';
import { circleSectorModel, circleSectorSchema } from './circleSector';
import { cubeStackModel, cubeStackSchema } from './cubeStack';
import { cuboidModel, cuboidSchema } from './cuboid';
import { geoboardModel } from './geoboard/geoboardModel';
import { geoboardSchema } from './geoboard/geoboardSchema';
import { latticePathsModel, latticePathsSchema } from './latticePaths';
import { marbleBagModel, marbleBagSchema } from './marbleBag';
import { mirrorModel, mirrorSchema } from './mirror';
import { numberGridModel, numberGridSchema } from './numberGrid';
import { organizedListModel, organizedListSchema } from './organizedList';
import { outcomeTableModel, outcomeTableSchema } from './outcomeTable';
import { pairGraphModel, pairGraphSchema } from './pairGraph';
import { paperFoldModel, paperFoldSchema } from './paperFold';
import { probabilityTreeModel, probabilityTreeSchema } from './probabilityTree';
import { routeGraphModel, routeGraphSchema } from './routeGraph';
import { tileGridModel, tileGridSchema } from './tileGrid';
import { treeDiagramModel, treeDiagramSchema } from './treeDiagram';
import { vennModel, vennSchema } from './venn';
import { worstCaseDrawModel, worstCaseDrawSchema } from './worstCaseDraw';

export const SHAPE_WIDGET_SCHEMAS = [
  anglesSchema,
  arrangementSchema,
  circleSectorSchema,
  cubeStackSchema,
  cuboidSchema,
  geoboardSchema,
  latticePathsSchema,
  marbleBagSchema,
  mirrorSchema,
  numberGridSchema,
  organizedListSchema,
  outcomeTableSchema,
  pairGraphSchema,
  paperFoldSchema,
  probabilityTreeSchema,
  routeGraphSchema,
  tileGridSchema,
  treeDiagramSchema,
  vennSchema,
  worstCaseDrawSchema,
] as const;

export const SHAPE_WIDGET_MODELS = {
  angles: anglesModel,
  arrangement: arrangementModel,
  circleSector: circleSectorModel,
  cubeStack: cubeStackModel,
  cuboid: cuboidModel,
  geoboard: geoboardModel,
  latticePaths: latticePathsModel,
  marbleBag: marbleBagModel,
  mirror: mirrorModel,
  numberGrid: numberGridModel,
  organizedList: organizedListModel,
  outcomeTable: outcomeTableModel,
  pairGraph: pairGraphModel,
  paperFold: paperFoldModel,
  probabilityTree: probabilityTreeModel,
  routeGraph: routeGraphModel,
  tileGrid: tileGridModel,
  treeDiagram: treeDiagramModel,
  venn: vennModel,
  worstCaseDraw: worstCaseDrawModel,
};
