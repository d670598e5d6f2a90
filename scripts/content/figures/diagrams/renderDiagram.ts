import type { z } from 'zod';
import type { Drawing, RenderContext } from '../drawing';
import type { diagramSchemas } from './diagramSchemas';
import { renderBalance } from './balance';
import { renderBarChart } from './barChart';
import { renderBarModel } from './barModel';
import { renderCalendar } from './calendar';
import { renderClock } from './clock';
import { renderColumnArithmetic } from './columnArithmetic';
import { renderCubes } from './cubes';
import { renderDice } from './dice';
import { renderGraph } from './graph';
import { renderLineChart } from './lineChart';
import { renderNet } from './net';
import { renderNumberLine } from './numberLine';
import { renderPieChart } from './pieChart';
import { renderPyramid } from './pyramid';
import { renderSolid } from './solid';
import { renderSpinner } from './spinner';
import { renderTable } from './table';
import { renderTree } from './tree';
import { renderVenn } from './venn';

type DiagramSpec = z.infer<(typeof diagramSchemas)[number]>;

export function renderDiagram(
  spec: DiagramSpec,
  context: RenderContext,
): Drawing {
  switch (spec.type) {
    case 'balance':
      return renderBalance(spec, context);
    case 'barChart':
      return renderBarChart(spec, context);
    case 'barModel':
      return renderBarModel(spec, context);
    case 'calendar':
      return renderCalendar(spec, context);
    case 'clock':
      return renderClock(spec, context);
    case 'columnArithmetic':
      return renderColumnArithmetic(spec, context);
    case 'cubes':
      return renderCubes(spec, context);
    case 'dice':
      return renderDice(spec, context);
    case 'graph':
      return renderGraph(spec, context);
    case 'lineChart':
      return renderLineChart(spec, context);
    case 'net':
      return renderNet(spec, context);
    case 'numberLine':
      return renderNumberLine(spec, context);
    case 'pieChart':
      return renderPieChart(spec, context);
    case 'pyramid':
      return renderPyramid(spec, context);
    case 'solid':
      return renderSolid(spec, context);
    case 'spinner':
      return renderSpinner(spec, context);
    case 'table':
      return renderTable(spec, context);
    case 'tree':
      return renderTree(spec, context);
    case 'venn':
      return renderVenn(spec, context);
  }
}
