import { AnglesWidget } from './AnglesWidget';
import { ArrangementWidget } from './ArrangementWidget';
import { CircleSectorWidget } from './CircleSectorWidget';
import { CubeStackWidget } from './CubeStackWidget';
import { CuboidWidget } from './CuboidWidget';
import { GeoboardWidget } from './geoboard/GeoboardWidget';
import { LatticePathsWidget } from './LatticePathsWidget';
import { MarbleBagWidget } from './MarbleBagWidget';
import { MirrorWidget } from './MirrorWidget';
import { NumberGridWidget } from './NumberGridWidget';
import { OrganizedListWidget } from './OrganizedListWidget';
import { OutcomeTableWidget } from './OutcomeTableWidget';
import { PairGraphWidget } from './PairGraphWidget';
import { PaperFoldWidget } from './PaperFoldWidget';
import { ProbabilityTreeWidget } from './ProbabilityTreeWidget';
import { RouteGraphWidget } from './RouteGraphWidget';
import { TileGridWidget } from './TileGridWidget';
import { TreeDiagramWidget } from './TreeDiagramWidget';
import { VennWidget } from './VennWidget';
import { WorstCaseDrawWidget } from './WorstCaseDrawWidget';

export const SHAPE_WIDGET_VIEWS = {
  angles: AnglesWidget,
  arrangement: ArrangementWidget,
  circleSector: CircleSectorWidget,
  cubeStack: CubeStackWidget,
  cuboid: CuboidWidget,
  geoboard: GeoboardWidget,
  latticePaths: LatticePathsWidget,
  marbleBag: MarbleBagWidget,
  mirror: MirrorWidget,
  numberGrid: NumberGridWidget,
  organizedList: OrganizedListWidget,
  outcomeTable: OutcomeTableWidget,
  pairGraph: PairGraphWidget,
  paperFold: PaperFoldWidget,
  probabilityTree: ProbabilityTreeWidget,
  routeGraph: RouteGraphWidget,
  tileGrid: TileGridWidget,
  treeDiagram: TreeDiagramWidget,
  venn: VennWidget,
  worstCaseDraw: WorstCaseDrawWidget,
};
