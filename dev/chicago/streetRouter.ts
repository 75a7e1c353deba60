// Finds lines along Chicago's main streets through given waypoints.

import { getDistanceM, simplifyLine, type Position } from '@quadrello/shared';
import type { Node, NodeId } from 'ngraph.graph';
import { aStar } from 'ngraph.path';
import { getJunctionPosition, type Junction } from './junctions';
import { buildStreetGraph } from './streetGraph';

const SIMPLIFICATION_TOLERANCE_M = 30;
const MAX_BACKTRACK_NODE_COUNT = 20;
const REVISIT_DISTANCE_M = 30;

function getNodeDistanceM(from: Node<Position>, to: Node<Position>): number {
  return getDistanceM(from.data, to.data);
}

/** Removes the out-and-back part caused by a waypoint just past a junction. */
function removeBacktracking(nodes: Node<Position>[]): Node<Position>[] {
  const path: Node<Position>[] = [];
  for (const node of nodes) {
    const revisitedIndex = path.findIndex(
      (earlierNode, index) =>
        index >= path.length - MAX_BACKTRACK_NODE_COUNT &&
        getNodeDistanceM(earlierNode, node) < REVISIT_DISTANCE_M
    );
    if (revisitedIndex !== -1) {
      path.splice(revisitedIndex + 1);
    }
    path.push(node);
  }
  return path;
}

export class StreetRouter {
  private readonly graph = buildStreetGraph();
  private readonly pathFinder = aStar(this.graph, {
    distance: getNodeDistanceM,
    heuristic: getNodeDistanceM,
  });

  findLine(waypoints: Junction[]): Position[] {
    const nodeIds = waypoints.map(waypoint => this.findNearestNodeId(waypoint));
    const nodes = nodeIds.slice(1).flatMap((nodeId, index) => {
      // The library returns a path from its end to its start.
      const leg = this.pathFinder.find(nodeIds[index], nodeId).reverse();
      if (leg.length === 0) {
        throw new Error(
          `No street connects waypoints ${waypoints[index]} and ${waypoints[index + 1]}`
        );
      }
      return index === 0 ? leg : leg.slice(1);
    });
    return simplifyLine(
      removeBacktracking(nodes).map(node => node.data),
      SIMPLIFICATION_TOLERANCE_M
    );
  }

  private findNearestNodeId(junction: Junction): NodeId {
    const position = getJunctionPosition(junction);
    let nearestId: NodeId = '';
    let nearestDistanceM = Infinity;
    this.graph.forEachNode(node => {
      const distanceM = getDistanceM(position, node.data);
      if (distanceM < nearestDistanceM) {
        nearestId = node.id;
        nearestDistanceM = distanceM;
      }
    });
    return nearestId;
  }
}
