/** Returns the id of the node of a graph `figure` that shows `objectName`. */
export function findNodeId(figure, objectName) {
  return Object.keys(figure.nodes).find(
    id => figure.nodes[id].object === objectName,
  );
}

/** Returns the ids joined to `nodeId` by the undirected `edges`. */
export function listNeighborIds(edges, nodeId) {
  return edges
    .filter(({ from, to }) => from === nodeId || to === nodeId)
    .map(({ from, to }) => (from === nodeId ? to : from));
}
