import { z } from 'zod';
import { sumValues } from '../arithmetic';
import { matchesGoals } from '../controls';
import { createPhrase } from '../equation';
import { hasDuplicates } from '../lists';
import { listFailures } from '../schemaParts';
import { challengeTextShape, type WidgetModel } from '../widgetModel';
import { type Edge, interpolatePoint, isOnEdge } from './plane';
import { createProgressChip, createSumTerms } from './terms';

const nodeNameSchema = z.string().regex(/^[A-Z]$/);

/** `[from, to, length]`. An edge is undirected, and its default length is 1. */
const edgeSchema = z.tuple([
  nodeNameSchema,
  nodeNameSchema,
  z.int().min(1).max(99).optional(),
]);
type GraphEdge = z.output<typeof edgeSchema>;

export const routeGraphSchema = z.strictObject({
  type: z.literal('routeGraph'),
  nodes: z.record(
    nodeNameSchema,
    z.tuple([z.int().min(0).max(4), z.int().min(0).max(4)]),
  ),
  edges: z.array(edgeSchema).min(2).max(14),
  start: nodeNameSchema.optional(),
  end: nodeNameSchema.optional(),
  showDegrees: z.boolean().default(false),
  challenge: z.strictObject({
    ...challengeTextShape,
    length: z.int().optional(),
    shortest: z.literal(true).optional(),
    allEdges: z.literal(true).optional(),
    allNodes: z.literal(true).optional(),
  }),
});
export type RouteGraphConfig = z.output<typeof routeGraphSchema>;

export function listIncidentEdges(
  { edges }: RouteGraphConfig,
  node: string,
): GraphEdge[] {
  return edges.filter(edge => edge.includes(node));
}

export function listRouteEdges(
  config: RouteGraphConfig,
  route: string[],
): GraphEdge[] {
  return route
    .slice(1)
    .flatMap((node, index) =>
      listIncidentEdges(config, node).filter(edge =>
        edge.includes(route[index]),
      ),
    );
}

function listLengths(edges: GraphEdge[]): number[] {
  return edges.map(([, , length = 1]) => length);
}

/** Uses the Bellman–Ford algorithm. */
function calculateShortestLength(
  { nodes, edges }: RouteGraphConfig,
  start: string,
  end: string,
): number {
  const names = Object.keys(nodes);
  const distances = Object.fromEntries(
    names.map(name => [name, name === start ? 0 : Infinity]),
  );
  for (let pass = 1; pass < names.length; pass += 1) {
    for (const [from, to, length = 1] of edges) {
      distances[to] = Math.min(distances[to], distances[from] + length);
      distances[from] = Math.min(distances[from], distances[to] + length);
    }
  }
  return distances[end];
}

/** Lists the nodes that an unused edge connects to the end of `route`; every node if it is empty. */
function listMoves(config: RouteGraphConfig, route: string[]): string[] {
  if (route.length === 0) {
    return Object.keys(config.nodes);
  }
  const lastNode = route[route.length - 1];
  const usedEdges = listRouteEdges(config, route);
  return listIncidentEdges(config, lastNode)
    .filter(edge => !usedEdges.includes(edge))
    .map(([from, to]) => (from === lastNode ? to : from));
}

function findConfigErrors({
  nodes,
  edges,
  start,
  end,
  challenge,
}: RouteGraphConfig): string[] {
  const unknownNames = [
    start,
    end,
    ...edges.flatMap(([from, to]) => [from, to]),
  ].filter(name => name !== undefined && !(name in nodes));
  if (unknownNames.length > 0) {
    return [`nodes lacks ${unknownNames.join(', ')}`];
  }
  const points = Object.values(nodes);
  const segments = edges.map(([from, to]): Edge => [nodes[from], nodes[to]]);
  const labelCount = edges.filter(
    ([, , length]) => length !== undefined,
  ).length;
  return listFailures([
    [
      hasDuplicates(edges.map(([from, to]) => [from, to].sort().join())),
      'edges are not distinct',
    ],
    [hasDuplicates(points.map(String)), 'nodes share a position'],
    [
      segments.some(
        segment =>
          points.filter(point => isOnEdge(segment, point)).length !== 2,
      ),
      'an edge is a loop or passes through a third node',
    ],
    [
      labelCount > 0 && labelCount < edges.length,
      'either all edges or none must have a length',
    ],
    [
      labelCount > 0 &&
        hasDuplicates(
          segments.map(segment => String(interpolatePoint(...segment, 0.5))),
        ),
      'two edges share a midpoint, so their lengths overlap',
    ],
    [
      end === undefined &&
        Object.keys(challenge).every(name => name in challengeTextShape),
      'challenge requires a goal or end',
    ],
    [
      challenge.shortest === true && (start === undefined || end === undefined),
      'shortest requires start and end',
    ],
  ]);
}

/** The move that removes the last node of the route. */
export const UNDO_MOVE = 'undo';

/** The state lists the visited nodes, and a move is the name of the next one. */
export const routeGraphModel: WidgetModel<RouteGraphConfig, string[], string> =
  {
    createInitialState: ({ start }) => (start === undefined ? [] : [start]),
    listMoves,
    applyMove(config, route, move) {
      if (move === UNDO_MOVE) {
        return config.start !== undefined && route.length === 1
          ? route
          : route.slice(0, -1);
      }
      return listMoves(config, route).includes(move) ? [...route, move] : route;
    },
    getEquation(config, route) {
      const routeEdges = listRouteEdges(config, route);
      if (config.challenge.allEdges) {
        return [
          [
            createPhrase('shapeWidgets:routeGraph.usedEdges'),
            createProgressChip(routeEdges.length, config.edges.length),
          ],
        ];
      }
      const hasLengths = config.edges[0][2] !== undefined;
      return hasLengths
        ? [
            [
              createPhrase('shapeWidgets:shared.length'),
              ...createSumTerms(listLengths(routeEdges)),
            ],
          ]
        : [
            [
              createPhrase('shapeWidgets:routeGraph.steps'),
              ...createSumTerms([routeEdges.length]),
            ],
          ];
    },
    isChallengeMet(config, route) {
      const lastNode = route[route.length - 1];
      if (
        route.length < 2 ||
        (config.end !== undefined && lastNode !== config.end)
      ) {
        return false;
      }
      const routeEdges = listRouteEdges(config, route);
      const length = sumValues(listLengths(routeEdges));
      return matchesGoals(config.challenge, {
        length,
        shortest:
          length === calculateShortestLength(config, route[0], lastNode),
        allEdges: routeEdges.length === config.edges.length,
        allNodes: Object.keys(config.nodes).every(name => route.includes(name)),
      });
    },
    // Covering the graph needs a long route, which a depth-first search reaches sooner.
    estimateDistance: ({ challenge }, route) =>
      challenge.allEdges || challenge.allNodes ? -route.length : 0,
    findConfigErrors,
  };
