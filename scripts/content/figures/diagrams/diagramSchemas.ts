import { balanceSchema } from './balance';
import { barChartSchema } from './barChart';
import { barModelSchema } from './barModel';
import { calendarSchema } from './calendar';
import { clockSchema } from './clock';
import { columnArithmeticSchema } from './columnArithmetic';
import { cubesSchema } from './cubes';
import { diceSchema } from './dice';
import { graphSchema } from './graph';
import { lineChartSchema } from './lineChart';
import { netSchema } from './net';
import { numberLineSchema } from './numberLine';
import { pieChartSchema } from './pieChart';
import { pyramidSchema } from './pyramid';
import { solidSchema } from './solid';
import { spinnerSchema } from './spinner';
import { tableSchema } from './table';
import { treeSchema } from './tree';
import { vennSchema } from './venn';

/** The schemas of the diagram types, without `altText`. docs/figure-diagrams.md describes their fields. */
export const diagramSchemas = [
  balanceSchema,
  barChartSchema,
  barModelSchema,
  calendarSchema,
  clockSchema,
  columnArithmeticSchema,
  cubesSchema,
  diceSchema,
  graphSchema,
  lineChartSchema,
  netSchema,
  numberLineSchema,
  pieChartSchema,
  pyramidSchema,
  solidSchema,
  spinnerSchema,
  tableSchema,
  treeSchema,
  vennSchema,
] as const;
